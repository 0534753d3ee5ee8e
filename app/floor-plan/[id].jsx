import { useLocalSearchParams } from 'expo-router';
import { Suspense } from 'react';

import { createLazyComponent } from '../../utils/lazyComponent';

const FloorPlanScreen = createLazyComponent(() => import('../../features/floorPlan/components/FloorPlanScreen'));

export default function FloorPlanRoute() {
    const { id } = useLocalSearchParams();
    return (
        <Suspense>
            <FloorPlanScreen id={id} />
        </Suspense>
    );
}
