import { View } from 'react-native';

import Touchable from './Touchable';

/**
 * Chooses one of `options`, each `{ value, label }`. `label` names the group. `renderOption(option, isSelected)`
 * returns the content of an option's button, and `getOptionStyle(isSelected)` its style.
 */
export default function RadioGroup({
    label,
    options,
    value,
    isDisabled,
    onChange,
    renderOption,
    getOptionStyle,
    style,
}) {
    return (
        <View role="radiogroup" aria-label={label} style={style}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        label={option.label}
                        aria-checked={isSelected}
                        isDisabled={isDisabled}
                        onPress={() => onChange(option.value)}
                        style={getOptionStyle(isSelected)}
                    >
                        {renderOption(option, isSelected)}
                    </Touchable>
                );
            })}
        </View>
    );
}
