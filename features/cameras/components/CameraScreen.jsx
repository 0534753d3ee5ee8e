import { StatusBar } from 'expo-status-bar';

import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/screen/Screen';
import ThemeProvider from '../../../components/ThemeProvider';
import { useConfigStore } from '../../../stores/configStore';
import { getText } from '../../../utils/i18n';
import { useIsPremium } from '../../premium/entitlementStore';
import { requirePremium } from '../../premium/requirePremium';
import { canUse, getUsage } from '../../premium/utils/gate';
import useCameraSource from '../hooks/useCameraSource';
import CameraViewer from './CameraViewer';

/** The full-screen view of the camera `id`. A link can reach it, so it checks the id and the free limit. */
export default function CameraScreen({ id }) {
    const source = useCameraSource(id);
    const isPremium = useIsPremium();
    const isAllowed = useConfigStore((config) => canUse(getUsage(config, isPremium), 'camera', id));

    if (!source.camera && !source.device && source.snapshots[0]?.status !== 'loading') {
        return (
            <Screen title={source.name} hasOwnLayout>
                <EmptyState icon="cctv-off" title={getText('status.notFound')} message={getText('camera.missing')} />
            </Screen>
        );
    }
    if (!isAllowed) {
        return (
            <Screen title={source.name} hasOwnLayout>
                <EmptyState icon="crown" title={getText('status.premiumRequired')}>
                    <Button
                        variant="primary"
                        label={getText('premium.title')}
                        onPress={() => requirePremium('limits')}
                    />
                </EmptyState>
            </Screen>
        );
    }
    return (
        <ThemeProvider scheme="dark">
            <StatusBar style="light" />
            <CameraViewer key={id} source={source} />
        </ThemeProvider>
    );
}
