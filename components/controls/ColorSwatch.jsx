import { getContrastingColor } from '../../utils/color';
import IconButton from './IconButton';

/** A radio button that is filled with `color`. Other props are those of IconButton. */
export default function ColorSwatch({ color, isSelected, ...props }) {
    return (
        <IconButton
            role="radio"
            aria-checked={isSelected}
            icon="check"
            color={isSelected ? getContrastingColor(color) : 'transparent'}
            backgroundColor={color}
            {...props}
        />
    );
}
