import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { CARD_INNER_RADIUS } from '../../constants/metrics';
import useTheme from '../../hooks/useTheme';
import { getContrastingColor } from '../../utils/color';
import { getText } from '../../utils/i18n';
import AppText from '../AppText';
import Icon from '../Icon';

/** Draws the spinner and the low battery icon in a tile's top right corner, and a failed write along its top. */
export default function TileIndicators({ snapshots, inset }) {
    const theme = useTheme();
    const isSlow = snapshots.some((snapshot) => snapshot.status === 'slow');
    const hasLowBattery = snapshots.some((snapshot) => snapshot.values.lowBattery);
    const error = snapshots.find((snapshot) => snapshot.error)?.error;

    if (error) {
        return (
            <View style={[styles.error, { backgroundColor: theme.tones.red }]}>
                <AppText
                    role="alert"
                    size={12}
                    weight="bold"
                    color={getContrastingColor(theme.tones.red)}
                    style={styles.errorText}
                >
                    {getText(`status.${error}`)}
                </AppText>
            </View>
        );
    }
    if (!isSlow && !hasLowBattery) {
        return null;
    }
    return (
        <View style={[styles.corner, { marginRight: inset }]}>
            {hasLowBattery && (
                <View accessible role="img" aria-label={getText('status.lowBattery')}>
                    <Icon name="battery-alert-variant-outline" size={20} color={theme.errorText} />
                </View>
            )}
            {isSlow && <ActivityIndicator aria-label={getText('status.waiting')} color={theme.textSecondary} />}
        </View>
    );
}

const styles = StyleSheet.create({
    corner: { position: 'absolute', top: 9, right: 9, flexDirection: 'row', gap: 4, pointerEvents: 'none' },
    error: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        paddingHorizontal: 10,
        paddingVertical: 6,
        borderTopLeftRadius: CARD_INNER_RADIUS,
        borderTopRightRadius: CARD_INNER_RADIUS,
        pointerEvents: 'none',
    },
    errorText: { textAlign: 'center' },
});
