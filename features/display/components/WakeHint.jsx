import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import useTheme from '../../../hooks/useTheme';
import { getText } from '../../../utils/i18n';

export default function WakeHint() {
    const theme = useTheme();

    return (
        <View style={[styles.hint, { backgroundColor: theme.mediaText }]}>
            <AppText variant="title" color={theme.mediaBackground} style={styles.text}>
                {getText('display.holdToWake')}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    hint: {
        position: 'absolute',
        bottom: '12%',
        maxWidth: '90%',
        alignSelf: 'center',
        paddingHorizontal: 28,
        paddingVertical: 16,
        borderRadius: 30,
    },
    text: { textAlign: 'center' },
});
