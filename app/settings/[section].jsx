import { useLocalSearchParams } from 'expo-router';
import { Suspense } from 'react';

import Background from '../../components/screen/Background';
import { createLazyComponent } from '../../utils/lazyComponent';

const SettingsScreen = createLazyComponent(() => import('../../features/settings/components/SettingsScreen'));

export default function SettingsRoute() {
    const { section } = useLocalSearchParams();

    return (
        <Suspense fallback={<Background />}>
            <SettingsScreen sectionId={section} />
        </Suspense>
    );
}
