import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a Pressable with a role, an accessible `label` and pressed feedback. */
export default function Touchable({ label, role = 'button', isDisabled = false, style, ...props }) {
    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={isDisabled}
            style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.4 },
});
