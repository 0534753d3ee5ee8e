import { useConfigStore } from '../../stores/configStore';
import { createId } from '../../utils/createId';
import { getText } from '../../utils/i18n';
import { createLazyComponent } from '../../utils/lazyComponent';
import FloorPlanTile from './components/FloorPlanTile';
import { editFloorPlan } from './editFloorPlan';
import { pickPlanImage } from './pickers';

async function prepareTile({ images }) {
    const image = await pickPlanImage(images);
    if (!image) {
        return null;
    }
    const name = getText('floorPlan.defaultName', { number: useConfigStore.getState().floorPlans.length + 1 });
    const floorPlan = { id: createId(), name, ...image, pins: [] };
    return (await editFloorPlan(floorPlan)) ? { config: { floorPlanId: floorPlan.id } } : null;
}

export default {
    Tile: FloorPlanTile,
    SettingsRows: createLazyComponent(() => import('./components/FloorPlanSettings')),
    prepareTile,
    getNewTileLabel: () => getText('floorPlan.chooseImage'),
};
