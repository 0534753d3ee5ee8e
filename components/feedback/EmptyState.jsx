import { StyleSheet, View } from 'react-native';

import useFormFactor from '../../hooks/useFormFactor';
import AppText from '../AppText';
import IconChip from '../IconChip';

/** Explains why there is nothing to show. `children` are the buttons for what to do next. */
export default function EmptyState({ icon, title, message, children }) {
    const isTablet = useFormFactor() === 'tablet';

    return (
        <View style={styles.container}>
            <IconChip icon={icon} size={72} style={styles.chip} />
            <AppText role="heading" variant="title" style={styles.text}>
                {title}
            </AppText>
            {message ? (
                <AppText isSecondary style={styles.text}>
                    {message}
                </AppText>
            ) : null}
            {children && <View style={[styles.actions, isTablet && styles.tabletActions]}>{children}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24, gap: 8 },
    chip: { marginBottom: 10 },
    text: { maxWidth: 420, textAlign: 'center' },
    actions: { minWidth: 220, maxWidth: '100%', marginTop: 16, gap: 12 },
    tabletActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
