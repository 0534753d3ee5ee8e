import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Touchable from '../../../components/controls/Touchable';
import IconChip from '../../../components/IconChip';
import useTheme from '../../../hooks/useTheme';

/** A large round button with its `label` below. With `isOn` it is a switch, filled with `color` while on. */
export default function CallButton({ icon, label, color, isOn, ...props }) {
    const theme = useTheme();
    const isSwitch = isOn !== undefined;

    return (
        <Touchable
            role={isSwitch ? 'switch' : 'button'}
            aria-checked={isOn}
            label={label}
            style={styles.button}
            {...props}
        >
            <IconChip icon={icon} size={56} isActive color={color && isOn !== false ? color : theme.elevated} />
            <AppText variant="caption" numberOfLines={2} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { width: 108, alignItems: 'center', gap: 6 },
    label: { textAlign: 'center' },
});
