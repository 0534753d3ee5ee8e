import { applyAlpha, getContrastingColor } from '../../../utils/color';

/** Returns the colours of a calendar in `tileColor`, or in the accent. `next`, `upcoming` and `past` style an event. */
export function getCalendarColors(theme, tileColor) {
    const solid = tileColor ?? theme.accent;
    const onSolid = getContrastingColor(solid);
    return {
        solid,
        onSolid,
        text: theme.getReadableColor(solid),
        column: applyAlpha(theme.text, 0.03),
        todayColumn: applyAlpha(solid, theme.isDark ? 0.1 : 0.06),
        next: { background: solid, title: onSolid, detail: onSolid },
        upcoming: {
            background: applyAlpha(solid, theme.isDark ? 0.2 : 0.13),
            title: theme.text,
            detail: theme.textSecondary,
        },
        past: { background: applyAlpha(theme.text, 0.05), title: theme.textSecondary, detail: theme.textSecondary },
    };
}

export function getEventColors(colors, { isNext, isPast }) {
    if (isNext) {
        return colors.next;
    }
    return isPast ? colors.past : colors.upcoming;
}
