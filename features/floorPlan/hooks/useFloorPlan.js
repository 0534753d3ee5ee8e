import { useConfigStore } from '../../../stores/configStore';

export default function useFloorPlan(id) {
    return useConfigStore((config) => config.floorPlans.find((floorPlan) => floorPlan.id === id));
}
