import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import Notice from '../../../components/feedback/Notice';
import ProgressBar from '../../../components/feedback/ProgressBar';
import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import Sheet from '../../../components/overlay/Sheet';
import { useServices } from '../../../services/ServicesContext';
import { openOverlay } from '../../../stores/overlayStore';
import { getText } from '../../../utils/i18n';
import useDiscovery from '../hooks/useDiscovery';
import DiscoveryLoginSheet from './DiscoveryLoginSheet';

/** Lists cameras as they answer. Closes with the form fields of the one that the owner picks. */
export default function DiscoverySheet({ onClose }) {
    const { systemSettings } = useServices();
    const { status, cameras, progress, restartSearch, cancelSearch } = useDiscovery();

    async function pickCamera(camera) {
        // Probes are closed first, because many cameras allow only a few connections.
        cancelSearch();
        const connection = await openOverlay(DiscoveryLoginSheet, { camera });
        if (connection) {
            onClose({ name: camera.name, source: camera.source, ...connection });
        }
    }

    return (
        <Sheet title={getText('discovery.title')} isFullHeight onClose={onClose}>
            {status === 'searching' && (
                <View style={styles.search}>
                    <View style={styles.progress}>
                        <AppText isSecondary>{getText('discovery.searching')}</AppText>
                        <ProgressBar label={getText('discovery.searching')} fraction={progress} />
                    </View>
                    <Button label={getText('common.cancel')} onPress={cancelSearch} />
                </View>
            )}
            {(status === 'done' || status === 'failed') && (
                <Button icon="radar" label={getText('discovery.searchAgain')} onPress={restartSearch} />
            )}
            {status === 'failed' && <Notice severity="error" message={getText('discovery.failed')} />}
            {status === 'denied' && (
                <EmptyState
                    icon="lan-disconnect"
                    title={getText('camera.problems.localNetworkDenied.title')}
                    message={getText('camera.problems.localNetworkDenied.advice')}
                >
                    <Button
                        variant="primary"
                        label={getText('common.openSettings')}
                        onPress={systemSettings.openAppSettings}
                    />
                </EmptyState>
            )}
            {status === 'done' && cameras.length === 0 && (
                <EmptyState
                    icon="cctv-off"
                    title={getText('discovery.emptyTitle')}
                    message={getText('discovery.emptyMessage')}
                />
            )}
            {cameras.length > 0 && (
                <ListSection title={getText('discovery.found', { count: cameras.length })}>
                    {cameras.map((camera) => (
                        <ListRow
                            key={camera.id}
                            icon="cctv"
                            title={camera.name || getText('kinds.camera')}
                            subtitle={
                                camera.needsLogin ? getText('discovery.needsLogin', { host: camera.host }) : camera.host
                            }
                            value={getText(`discovery.sources.${camera.source}`)}
                            onPress={() => pickCamera(camera)}
                        />
                    ))}
                </ListSection>
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    search: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingLeft: 4 },
    progress: { flex: 1, gap: 8 },
});
