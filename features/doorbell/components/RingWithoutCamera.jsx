import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconChip from '../../../components/IconChip';
import useFormFactor from '../../../hooks/useFormFactor';
import useTheme from '../../../hooks/useTheme';
import { applyAlpha } from '../../../utils/color';
import { getText } from '../../../utils/i18n';

export default function RingWithoutCamera() {
    const { amber } = useTheme().tones;
    const isTablet = useFormFactor() === 'tablet';
    const { height } = useWindowDimensions();
    const size = Math.round(height * (isTablet ? 0.2 : 0.09));
    const haloStyle = { padding: size / 4, borderRadius: size, backgroundColor: applyAlpha(amber, 0.1) };

    return (
        <View style={styles.container}>
            <View style={haloStyle}>
                <View style={haloStyle}>
                    <IconChip icon="bell-ring" size={size} color={amber} isActive />
                </View>
            </View>
            <AppText variant="display" size={isTablet ? 42 : 22} style={styles.text}>
                {getText('doorbell.visitor')}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 16, gap: 16 },
    text: { textAlign: 'center' },
});
