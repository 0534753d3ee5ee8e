import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../../components/AppText';
import Background from '../../../components/screen/Background';
import { MAX_CONTENT_WIDTH } from '../../../constants/metrics';
import { getText } from '../../../utils/i18n';
import SettingsSidebar from './SettingsSidebar';

const DETAIL_PADDING = 28;

export default function SettingsSplitView({ initialSection }) {
    const insets = useSafeAreaInsets();
    const [section, setSection] = useState(initialSection);

    return (
        <View style={styles.screen}>
            <Background />
            <SettingsSidebar selectedSection={section} onSelect={setSection} />
            <ScrollView
                key={section.id}
                automaticallyAdjustKeyboardInsets
                keyboardShouldPersistTaps="handled"
                style={[styles.detail, { marginTop: insets.top }]}
            >
                <View style={[styles.content, { paddingBottom: insets.bottom + DETAIL_PADDING }]}>
                    <AppText role="heading" variant="display" size={30} style={styles.title}>
                        {getText(`settings.sections.${section.id}`)}
                    </AppText>
                    <section.Content />
                </View>
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, flexDirection: 'row' },
    detail: { flex: 1 },
    content: {
        width: '100%',
        maxWidth: MAX_CONTENT_WIDTH + 2 * DETAIL_PADDING,
        alignSelf: 'center',
        paddingHorizontal: DETAIL_PADDING,
        paddingTop: 16,
        gap: 24,
    },
    title: { paddingHorizontal: 16 },
});
