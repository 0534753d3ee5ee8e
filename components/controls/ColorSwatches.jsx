import { StyleSheet, View } from 'react-native';

import { SWATCHES } from '../../constants/colors';
import { getContrastingColor } from '../../utils/color';
import { getText } from '../../utils/i18n';
import IconButton from './IconButton';

/** Chooses one of the app's colours. With `hasAutomatic` the first choice is null. */
export default function ColorSwatches({ label, value, hasAutomatic, onChange }) {
    return (
        <View role="radiogroup" aria-label={label} style={styles.swatches}>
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
                <IconButton
                    key={name}
                    role="radio"
                    label={getText(`colors.${name}`)}
                    aria-checked={color === value}
                    icon="check"
                    color={color === value ? getContrastingColor(color) : 'transparent'}
                    backgroundColor={color}
                    onPress={() => onChange(color)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
