import { ActivityIndicator } from 'react-native';

import Notice from '../../../components/feedback/Notice';
import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import useTheme from '../../../hooks/useTheme';
import { formatDate } from '../../../utils/format';
import { getText } from '../../../utils/i18n';
import { useEntitlementStore } from '../entitlementStore';
import useBillingAction from '../hooks/useBillingAction';
import { requirePremium } from '../requirePremium';

function describeEntitlement({ premium, expiresAt, inTrial }) {
    if (expiresAt === null) {
        return getText(premium ? 'premium.status.active' : 'premium.status.free');
    }
    const date = formatDate(Date.parse(expiresAt), { day: 'numeric', month: 'long', year: 'numeric' });
    if (!premium) {
        return getText('premium.status.lapsed', { date });
    }
    return getText(inTrial ? 'premium.status.trialUntil' : 'premium.status.activeUntil', { date });
}

export default function PremiumSettings() {
    const theme = useTheme();
    const entitlement = useEntitlementStore();
    const { runAction, pendingAction, notice } = useBillingAction();

    return (
        <>
            <ListSection footer={getText('premium.lapseNote')}>
                <ListRow
                    icon="crown"
                    iconColor={entitlement.premium ? theme.accent : undefined}
                    title={getText('premium.title')}
                    subtitle={describeEntitlement(entitlement)}
                    onPress={entitlement.premium ? undefined : () => requirePremium()}
                />
                <ListRow
                    icon="restore"
                    title={getText('premium.restore')}
                    trailing={pendingAction && <ActivityIndicator aria-hidden color={theme.text} />}
                    isDisabled={pendingAction !== null}
                    onPress={() => runAction('restore')}
                />
            </ListSection>
            {notice && <Notice {...notice} />}
        </>
    );
}
