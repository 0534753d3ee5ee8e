import { StyleSheet } from 'react-native';

import AppText from '../AppText';
import IconChip from '../IconChip';
import RadioGroup from './RadioGroup';

/** A RadioGroup of round icons with captions. Each of its `options` also has an `icon` and a `color`. */
export default function ModeButtons({ size = 56, ...props }) {
    const renderOption = ({ label, icon, color }, isSelected) => (
        <>
            <IconChip icon={icon} size={size} color={color} isActive={isSelected} />
            <AppText
                size={Math.max(12, Math.round(size / 4))}
                weight={isSelected ? 'bold' : 'medium'}
                isSecondary={!isSelected}
                numberOfLines={2}
                style={styles.caption}
            >
                {label}
            </AppText>
        </>
    );

    return (
        <RadioGroup {...props} renderOption={renderOption} getOptionStyle={() => styles.option} style={styles.row} />
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    option: { flex: 1, alignItems: 'center', gap: 6 },
    caption: { textAlign: 'center' },
});
