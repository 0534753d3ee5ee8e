import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import useTheme from '../../../hooks/useTheme';

export default function PinMessage({ text, isError = false }) {
    const theme = useTheme();
    return (
        <AppText
            isNumeric
            role={isError ? 'alert' : undefined}
            variant="label"
            color={isError ? theme.errorText : theme.textSecondary}
            style={styles.message}
        >
            {text}
        </AppText>
    );
}

const styles = StyleSheet.create({
    message: { textAlign: 'center' },
});
