import { StyleSheet, Text } from 'react-native';

import { FONT_FAMILIES, getLineHeight, TEXT_VARIANTS } from '../constants/typography';
import useTheme from '../hooks/useTheme';
import useTile from '../hooks/useTile';
import AnnouncedText from './AnnouncedText';

const MAX_FONT_SCALE = 1.6;
const ANNOUNCED_ROLES = ['alert', 'status'];

/**
 * Text in the app's font. `size` and `weight` ('medium' or 'bold') override `variant`. `isNumeric` selects tabular
 * figures. Text inside a tile is sized by the tile, so it ignores the system's text size.
 */
export default function AppText({ variant = 'body', size, weight, color, isSecondary, isNumeric, style, ...props }) {
    const theme = useTheme();
    const isInTile = useTile() !== null;
    const fontSize = size ?? TEXT_VARIANTS[variant].size;
    const sizeAndColor = {
        fontSize,
        lineHeight: getLineHeight(fontSize),
        letterSpacing: fontSize * (fontSize >= 20 ? -0.025 : -0.008),
        color: color ?? (isSecondary ? theme.textSecondary : theme.text),
    };

    const TextComponent = ANNOUNCED_ROLES.includes(props.role) ? AnnouncedText : Text;
    return (
        <TextComponent
            allowFontScaling={!isInTile}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles[weight ?? TEXT_VARIANTS[variant].weight], isNumeric && styles.numeric, sizeAndColor, style]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    medium: { fontFamily: FONT_FAMILIES.medium },
    bold: { fontFamily: FONT_FAMILIES.bold },
    numeric: { fontVariant: ['tabular-nums'] },
});
