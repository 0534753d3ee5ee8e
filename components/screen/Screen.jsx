import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '../../constants/metrics';
import Background from './Background';
import ScreenHeader from './ScreenHeader';

/** A pushed screen with a back button. Its children scroll in a centred column unless `hasOwnLayout` is set. */
export default function Screen({ title, action, hasOwnLayout = false, onBack, children }) {
    const insets = useSafeAreaInsets();

    return (
        <View style={[styles.screen, { paddingTop: insets.top }]}>
            <Background />
            <ScreenHeader title={title} action={action} onBack={onBack} />
            {hasOwnLayout ? (
                children
            ) : (
                <ScrollView automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps="handled">
                    <View style={[styles.content, { paddingBottom: insets.bottom + 24 }]}>{children}</View>
                </ScrollView>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', padding: 16, gap: 24 },
});
