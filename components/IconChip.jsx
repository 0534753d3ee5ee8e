import { StyleSheet, View } from 'react-native';

import useTheme from '../hooks/useTheme';
import { getContrastingColor } from '../utils/color';
import Icon from './Icon';

/** An icon in a circle, which is filled with `color` (by default the accent) while `isActive`. */
export default function IconChip({ icon, size = 40, color, isActive = false, style }) {
    const theme = useTheme();
    const activeColor = color ?? theme.accent;
    const backgroundColor = isActive ? activeColor : theme.fill;

    return (
        <View style={[styles.chip, { width: size, height: size, borderRadius: size / 2, backgroundColor }, style]}>
            <Icon
                name={icon}
                size={Math.round(size * 0.6)}
                color={isActive ? getContrastingColor(activeColor) : theme.textSecondary}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    chip: { alignItems: 'center', justifyContent: 'center' },
});
