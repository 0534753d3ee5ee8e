import { FIXED_COLORS, PALETTES, TONES } from '../constants/colors';
import { ensureContrast, getContrastingColor } from './color';

/** Builds the object that useTheme returns. `scheme` is 'light' or 'dark'. */
export function createTheme({ scheme, accent, hasPhoto }) {
    const { cardOverPhoto, contrastReference, ...palette } = PALETTES[scheme];
    const getReadableColor = (color) => ensureContrast(color, contrastReference);
    return {
        ...FIXED_COLORS,
        ...palette,
        scheme,
        isDark: scheme === 'dark',
        card: hasPhoto ? cardOverPhoto : palette.card,
        tones: TONES,
        accent,
        onAccent: getContrastingColor(accent),
        accentText: getReadableColor(accent),
        errorText: getReadableColor(TONES.red),
        getReadableColor,
    };
}
