import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../../components/AppText';
import Touchable from '../../../components/controls/Touchable';
import Icon from '../../../components/Icon';
import ScreenHeader from '../../../components/screen/ScreenHeader';
import { CONTROL_RADIUS } from '../../../constants/metrics';
import useTheme from '../../../hooks/useTheme';
import { getText } from '../../../utils/i18n';
import { SECTION_GROUPS } from '../settingsSections';

export default function SettingsSidebar({ selectedSection, onSelect }) {
    const theme = useTheme();
    const insets = useSafeAreaInsets();

    function renderSection(section) {
        const isSelected = section === selectedSection;
        const title = getText(`settings.sections.${section.id}`);
        return (
            <Touchable
                key={section.id}
                role="tab"
                label={title}
                aria-selected={isSelected}
                onPress={() => onSelect(section)}
                style={[styles.row, isSelected && { backgroundColor: theme.accent }]}
            >
                <Icon name={section.icon} size={22} color={isSelected ? theme.onAccent : theme.textSecondary} />
                <AppText color={isSelected ? theme.onAccent : theme.text} style={styles.title}>
                    {title}
                </AppText>
            </Touchable>
        );
    }

    return (
        <View
            style={[styles.sidebar, { paddingTop: insets.top, backgroundColor: theme.card, borderColor: theme.border }]}
        >
            <ScreenHeader title={getText('settings.title')} />
            <ScrollView>
                <View role="tablist" style={[styles.groups, { paddingBottom: insets.bottom + 16 }]}>
                    {SECTION_GROUPS.map((group) => (
                        <View key={group[0].id}>{group.map(renderSection)}</View>
                    ))}
                </View>
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    sidebar: { width: 310, borderRightWidth: 1 },
    groups: { paddingHorizontal: 14, paddingTop: 10, gap: 22 },
    row: {
        minHeight: 48,
        paddingHorizontal: 13,
        paddingVertical: 6,
        borderRadius: CONTROL_RADIUS,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 14,
    },
    title: { flex: 1 },
});
