import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import { getText } from '../../../utils/i18n';
import { editFloorPlan } from '../editFloorPlan';
import useFloorPlan from '../hooks/useFloorPlan';

export default function FloorPlanSettings({ tile }) {
    const floorPlan = useFloorPlan(tile.config.floorPlanId);
    if (!floorPlan) {
        return null;
    }
    return (
        <ListSection>
            <ListRow
                icon="floor-plan"
                title={getText('floorPlan.edit')}
                subtitle={getText('floorPlan.deviceCount', { count: floorPlan.pins.length })}
                onPress={() => editFloorPlan(floorPlan)}
            />
        </ListSection>
    );
}
