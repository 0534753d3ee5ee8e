import ListSection from '../../../components/list/ListSection';
import SwitchRow from '../../../components/list/SwitchRow';
import { useConfigStore } from '../../../stores/configStore';
import { getText } from '../../../utils/i18n';
import { useIsPremium } from '../../premium/entitlementStore';
import { disableSeparateLayouts, enableSeparateLayouts } from '../separateLayoutActions';

export default function LayoutSettings() {
    const isSeparate = useConfigStore((config) => config.layouts.length > 1);
    const isPremium = useIsPremium();

    return (
        <ListSection
            title={getText('layoutSettings.title')}
            footer={getText(isSeparate ? 'layoutSettings.separateFooter' : 'layoutSettings.sharedFooter')}
        >
            <SwitchRow
                icon="tablet-cellphone"
                title={getText('premium.features.separateLayouts.title')}
                subtitle={isPremium ? undefined : getText('status.premiumRequired')}
                isOn={isSeparate}
                onChange={isSeparate ? disableSeparateLayouts : enableSeparateLayouts}
            />
        </ListSection>
    );
}
