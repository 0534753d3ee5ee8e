import { StyleSheet, TextInput, View } from 'react-native';

import { CONTROL_RADIUS } from '../../constants/metrics';
import { FONT_FAMILIES } from '../../constants/typography';
import useTheme from '../../hooks/useTheme';
import { recordTouch } from '../../stores/displayStore';
import AppText from '../AppText';

/** A labelled TextInput with its `error`, or else its `hint`, below it. */
export default function TextField({ label, isLabelHidden, error, hint, style, ...inputProps }) {
    const theme = useTheme();
    const colors = {
        color: theme.text,
        backgroundColor: theme.card,
        borderColor: error ? theme.errorText : theme.fillStrong,
    };

    return (
        <View style={[styles.field, style]}>
            {!isLabelHidden && (
                <AppText variant="label" weight="bold" isSecondary aria-hidden style={styles.caption}>
                    {label}
                </AppText>
            )}
            <TextInput
                aria-label={label}
                placeholderTextColor={theme.textSecondary}
                selectionColor={theme.accent}
                keyboardAppearance={theme.scheme}
                style={[styles.input, colors]}
                // The app receives no touches from the system keyboard, so typing must restart the idle timers.
                onChange={recordTouch}
                {...inputProps}
            />
            {error || hint ? (
                <AppText
                    role={error ? 'alert' : undefined}
                    variant="caption"
                    color={error ? theme.errorText : theme.textSecondary}
                    style={styles.caption}
                >
                    {error || hint}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    caption: { paddingHorizontal: 16 },
    input: {
        minHeight: 50,
        paddingHorizontal: 15,
        borderRadius: CONTROL_RADIUS,
        borderWidth: 1,
        fontFamily: FONT_FAMILIES.medium,
        fontSize: 16,
    },
});
