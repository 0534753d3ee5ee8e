import { Suspense } from 'react';

import DashboardScreen from '../features/dashboard/components/DashboardScreen';
import { useInstallStore } from '../stores/installStore';
import { createLazyComponent } from '../utils/lazyComponent';

const FirstRunScreen = createLazyComponent(() => import('../features/firstRun/components/FirstRunScreen'));

export default function IndexRoute() {
    const isFirstRunDone = useInstallStore((state) => state.isFirstRunDone);
    return <Suspense>{isFirstRunDone ? <DashboardScreen /> : <FirstRunScreen />}</Suspense>;
}
