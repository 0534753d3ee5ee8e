import ColorSwatches from '../../../components/controls/ColorSwatches';
import ListSection from '../../../components/list/ListSection';
import { updateSettings, useConfigStore } from '../../../stores/configStore';
import { getText } from '../../../utils/i18n';
import LayoutSettings from '../../dashboard/components/LayoutSettings';
import BackgroundSection from './BackgroundSection';

export default function AppearanceSettings() {
    const accent = useConfigStore((config) => config.settings.accent);

    return (
        <>
            <BackgroundSection />
            <ListSection isPadded title={getText('settings.appearance.accent')}>
                <ColorSwatches
                    label={getText('settings.appearance.accent')}
                    value={accent}
                    onChange={(color) => updateSettings({ accent: color })}
                />
            </ListSection>
            <LayoutSettings />
        </>
    );
}
