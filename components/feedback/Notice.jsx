import { StyleSheet, View } from 'react-native';

import { CONTROL_RADIUS } from '../../constants/metrics';
import useTheme from '../../hooks/useTheme';
import { applyAlpha } from '../../utils/color';
import AppText from '../AppText';
import Button from '../controls/Button';
import Icon from '../Icon';

const APPEARANCES = {
    info: { icon: 'information-outline', toneName: 'blue' },
    success: { icon: 'check-circle-outline', toneName: 'green' },
    warning: { icon: 'alert-outline', toneName: 'amber' },
    error: { icon: 'alert-circle-outline', toneName: 'red' },
};

/** An inline message. `severity` is 'info', 'success', 'warning' or 'error'. */
export default function Notice({ severity = 'info', title, message, actionLabel, onAction }) {
    const theme = useTheme();
    const { icon, toneName } = APPEARANCES[severity];
    const color = theme.tones[toneName];
    const role = severity === 'info' ? undefined : 'alert';

    return (
        <View style={[styles.notice, { backgroundColor: applyAlpha(color, 0.15) }]}>
            <View style={styles.body}>
                <Icon name={icon} size={22} color={theme.getReadableColor(color)} />
                <View style={styles.text}>
                    {title ? (
                        <AppText role={role} weight="bold">
                            {title}
                        </AppText>
                    ) : null}
                    <AppText role={title ? undefined : role} size={15}>
                        {message}
                    </AppText>
                </View>
            </View>
            {onAction && <Button isCompact label={actionLabel} onPress={onAction} />}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        padding: 14,
        borderRadius: CONTROL_RADIUS,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: 10,
    },
    body: { flexGrow: 1, flexShrink: 1, flexBasis: 220, flexDirection: 'row', alignItems: 'center', gap: 10 },
    text: { flex: 1, gap: 2 },
});
