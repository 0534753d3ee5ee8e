import { SWATCHES } from '../../constants/colors';
import { getText } from '../../utils/i18n';
import ChoiceGrid from './ChoiceGrid';
import ColorSwatch from './ColorSwatch';
import IconButton from './IconButton';

/** Chooses one of the app's colours. With `hasAutomatic` the first choice is null. */
export default function ColorSwatches({ label, value, hasAutomatic, onChange }) {
    return (
        <ChoiceGrid label={label}>
            {hasAutomatic && (
                <IconButton
                    role="radio"
                    label={getText('colors.automatic')}
                    aria-checked={value === null}
                    icon={value === null ? 'check' : 'auto-fix'}
                    onPress={() => onChange(null)}
                />
            )}
            {Object.entries(SWATCHES).map(([name, color]) => (
                <ColorSwatch
                    key={name}
                    label={getText(`colors.${name}`)}
                    color={color}
                    isSelected={color === value}
                    onPress={() => onChange(color)}
                />
            ))}
        </ChoiceGrid>
    );
}
