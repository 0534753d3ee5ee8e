import { Stack, useLocalSearchParams } from 'expo-router';
import { Suspense } from 'react';

import { createLazyComponent } from '../../utils/lazyComponent';

const CameraScreen = createLazyComponent(() => import('../../features/cameras/components/CameraScreen'));

export default function CameraRoute() {
    const { id } = useLocalSearchParams();
    return (
        <Suspense>
            {/* A swipe pans the picture, so it must not also go back. */}
            <Stack.Screen options={{ gestureEnabled: false }} />
            <CameraScreen id={id} />
        </Suspense>
    );
}
