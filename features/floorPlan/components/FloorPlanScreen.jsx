import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/screen/Screen';
import { getText } from '../../../utils/i18n';
import { openProtectedSheet } from '../../pin/protectedSheets';
import { useIsPremium } from '../../premium/entitlementStore';
import { requirePremium } from '../../premium/requirePremium';
import definition from '../definition';
import { editFloorPlan } from '../editFloorPlan';
import useFloorPlan from '../hooks/useFloorPlan';
import LivePlan from './LivePlan';
import PlanViewport from './PlanViewport';

/** A link can open this screen directly, so it checks Premium and the PIN itself. */
export default function FloorPlanScreen({ id }) {
    const insets = useSafeAreaInsets();
    const isPremium = useIsPremium();
    const floorPlan = useFloorPlan(id);
    const startEditing = () => openProtectedSheet('edit', () => editFloorPlan(floorPlan));

    if (!isPremium) {
        return (
            <Screen title={getText('kinds.floorPlan')} hasOwnLayout>
                <EmptyState
                    icon={definition.icon}
                    title={getText('status.premiumRequired')}
                    message={getText('premium.features.floorPlan.description')}
                >
                    <Button
                        variant="primary"
                        label={getText('floorPlan.seePremium')}
                        onPress={() => requirePremium('floorPlan')}
                    />
                </EmptyState>
            </Screen>
        );
    }
    if (!floorPlan) {
        return (
            <Screen title={getText('kinds.floorPlan')} hasOwnLayout>
                <EmptyState
                    icon={definition.icon}
                    title={getText('floorPlan.missing')}
                    message={getText('floorPlan.missingHint')}
                />
            </Screen>
        );
    }
    return (
        <Screen
            title={floorPlan.name}
            action={<Button isCompact icon="pencil" label={getText('common.edit')} onPress={startEditing} />}
            hasOwnLayout
        >
            <View style={[styles.body, { paddingBottom: insets.bottom }]}>
                <PlanViewport
                    aspectRatio={floorPlan.aspectRatio}
                    renderPlan={(size) => <LivePlan floorPlan={floorPlan} size={size} />}
                />
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    body: { flex: 1 },
});
