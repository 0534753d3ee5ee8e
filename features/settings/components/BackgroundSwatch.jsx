import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Touchable from '../../../components/controls/Touchable';
import IconChip from '../../../components/IconChip';
import { BACKGROUND_PRESETS } from '../../../constants/colors';
import { CONTROL_RADIUS } from '../../../constants/metrics';
import useTheme from '../../../hooks/useTheme';
import { getText } from '../../../utils/i18n';

export default function BackgroundSwatch({ preset, isSelected, onPress }) {
    const theme = useTheme();
    const name = getText(`settings.appearance.presets.${preset}`);

    return (
        <Touchable role="radio" label={name} aria-checked={isSelected} onPress={onPress} style={styles.swatch}>
            <LinearGradient
                colors={BACKGROUND_PRESETS[preset][theme.scheme]}
                style={[styles.preview, { borderColor: isSelected ? theme.accentText : theme.fillStrong }]}
            >
                {isSelected && <IconChip isActive icon="check" size={28} />}
            </LinearGradient>
            <AppText variant="caption" isSecondary={!isSelected} style={styles.name}>
                {name}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    swatch: { flexGrow: 1, flexBasis: 88, gap: 6 },
    preview: {
        height: 72,
        borderRadius: CONTROL_RADIUS,
        borderWidth: 1,
        alignItems: 'center',
        justifyContent: 'center',
    },
    name: { textAlign: 'center' },
});
