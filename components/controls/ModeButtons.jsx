import { StyleSheet, View } from 'react-native';

import AppText from '../AppText';
import IconChip from '../IconChip';
import Touchable from './Touchable';

/** A row of round icons with captions that chooses one of `options`, each `{ value, label, icon, color }`. */
export default function ModeButtons({ label, options, value, size = 56, isDisabled, onChange }) {
    return (
        <View role="radiogroup" aria-label={label} style={styles.row}>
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
                        style={styles.option}
                    >
                        <IconChip icon={option.icon} size={size} color={option.color} isActive={isSelected} />
                        <AppText
                            size={Math.max(12, Math.round(size / 4))}
                            weight={isSelected ? 'bold' : 'medium'}
                            isSecondary={!isSelected}
                            numberOfLines={2}
                            style={styles.caption}
                        >
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    option: { flex: 1, alignItems: 'center', gap: 6 },
    caption: { textAlign: 'center' },
});
