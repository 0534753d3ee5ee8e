import { updateConfig } from '../../stores/configStore';
import { openOverlay } from '../../stores/overlayStore';
import { createLazyComponent } from '../../utils/lazyComponent';
import { requirePremium } from '../premium/requirePremium';

const FloorPlanEditor = createLazyComponent(() => import('./components/FloorPlanEditor'));

/** Opens the editor on a new or stored `floorPlan`. Resolves to whether the owner saved it. */
export async function editFloorPlan(floorPlan) {
    const editedPlan =
        (await requirePremium('floorPlan')) && (await openOverlay(FloorPlanEditor, { floorPlan }, { layer: 'sheet' }));
    if (editedPlan) {
        updateConfig(({ floorPlans }) => ({
            floorPlans: [...floorPlans.filter(({ id }) => id !== floorPlan.id), editedPlan],
        }));
    }
    return Boolean(editedPlan);
}
