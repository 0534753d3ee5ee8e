import { router } from 'expo-router';

import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import Screen from '../../../components/screen/Screen';
import useFormFactor from '../../../hooks/useFormFactor';
import { getText } from '../../../utils/i18n';
import { findSection, SECTION_GROUPS } from '../settingsSections';
import SettingsSplitView from './SettingsSplitView';

/** Settings, opened at `sectionId` where that names a section. */
export default function SettingsScreen({ sectionId }) {
    const formFactor = useFormFactor();
    const section = findSection(sectionId);

    if (formFactor === 'tablet') {
        return <SettingsSplitView key={sectionId} initialSection={section ?? SECTION_GROUPS[0][0]} />;
    }
    if (section) {
        return (
            <Screen title={getText(`settings.sections.${section.id}`)}>
                <section.Content />
            </Screen>
        );
    }
    return (
        <Screen title={getText('settings.title')}>
            {SECTION_GROUPS.map((group) => (
                <ListSection key={group[0].id}>
                    {group.map(({ id, icon }) => (
                        <ListRow
                            key={id}
                            icon={icon}
                            title={getText(`settings.sections.${id}`)}
                            onPress={() => router.navigate(`/settings/${id}`)}
                        />
                    ))}
                </ListSection>
            ))}
        </Screen>
    );
}
