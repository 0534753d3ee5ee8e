import { StyleSheet, View } from 'react-native';

import Notice from '../../../components/feedback/Notice';
import ListSection from '../../../components/list/ListSection';

/** A ListSection that shows why its last action failed. */
export default function ActionSection({ errorMessage, children, ...props }) {
    return (
        <ListSection {...props}>
            {errorMessage && (
                <View style={styles.notice}>
                    <Notice severity="error" message={errorMessage} />
                </View>
            )}
            {children}
        </ListSection>
    );
}

const styles = StyleSheet.create({
    notice: { padding: 8 },
});
