/**
 * Returns the colours of a lock, alarm or security `state`. `tint` is set only for a state that needs attention.
 * The colour of `tile` replaces only the green of the secure state, so that a warning always looks like one.
 */
export function getStateAppearance({ icon, toneName }, theme, tile) {
    const isSecure = toneName === 'green';
    const color = (isSecure && tile?.colour) || theme.tones[toneName];
    const tint = isSecure ? undefined : color;
    return {
        icon: tile?.icon || icon,
        color,
        isActive: toneName !== null,
        tint,
        valueColor: tint && theme.getReadableColor(tint),
    };
}
