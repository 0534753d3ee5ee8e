import ListSection from '../../../components/list/ListSection';
import SwitchRow from '../../../components/list/SwitchRow';
import { confirmAction } from '../../../components/overlay/confirmAction';
import { useConfigStore } from '../../../stores/configStore';
import { getText } from '../../../utils/i18n';
import { useIsPremium } from '../../premium/entitlementStore';
import { requirePremium } from '../../premium/requirePremium';
import { joinLayouts, splitLayout } from '../layout/separateLayouts';
import { saveLayouts } from '../saveLayouts';

async function enableSeparateLayouts() {
    if (!(await requirePremium('separateLayouts'))) {
        return;
    }
    const [layout] = useConfigStore.getState().layouts;
    if (layout.formFactor === 'shared') {
        saveLayouts(splitLayout(layout));
    }
}

async function disableSeparateLayouts() {
    const isConfirmed = await confirmAction({
        title: getText('layoutSettings.joinTitle'),
        message: getText('layoutSettings.joinMessage'),
        confirmLabel: getText('layoutSettings.joinConfirm'),
        isDestructive: true,
    });
    if (isConfirmed) {
        saveLayouts([joinLayouts(useConfigStore.getState().layouts)]);
    }
}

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
