import { listTiles } from '../../stores/configQueries';
import { updateConfig, useConfigStore } from '../../stores/configStore';

/** Stores `layouts` and deletes the floor plans that none of their tiles shows. */
export function saveLayouts(layouts) {
    const config = useConfigStore.getState();
    const usedIds = new Set(listTiles({ layouts }).map((tile) => tile.config.floorPlanId));
    const floorPlans = config.floorPlans.filter(({ id }) => usedIds.has(id));
    if (layouts !== config.layouts || floorPlans.length < config.floorPlans.length) {
        updateConfig(() => ({ layouts, floorPlans }));
    }
}

/** Stores `layout` instead of the saved layout with the same id. It deletes no floor plan: a draft may show one. */
export function saveLayout(layout) {
    const updatedLayout = { ...layout, updatedAt: new Date().toISOString() };
    updateConfig(({ layouts }) => ({
        layouts: layouts.map((saved) => (saved.id === layout.id ? updatedLayout : saved)),
    }));
}
