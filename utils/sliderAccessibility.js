import clamp from 'lodash/clamp';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ADJUSTMENTS_PER_RANGE = 20;

/** Returns the View props that make a dragged control adjustable with VoiceOver and Switch Control. */
export function getSliderAccessibilityProps({ label, value, valueText, min, max, step, isDisabled, onChange }) {
    const increment = step * Math.max(1, Math.round((max - min) / ADJUSTMENTS_PER_RANGE / step));
    return {
        accessible: true,
        role: 'slider',
        'aria-label': label,
        'aria-disabled': isDisabled,
        'aria-valuemin': Math.round(min),
        'aria-valuemax': Math.round(max),
        'aria-valuenow': Math.round(value ?? min),
        'aria-valuetext': valueText,
        accessibilityActions: ADJUST_ACTIONS,
        onAccessibilityAction({ nativeEvent }) {
            if (!isDisabled) {
                const change = nativeEvent.actionName === 'increment' ? increment : -increment;
                onChange(clamp((value ?? min) + change, min, max));
            }
        },
    };
}
