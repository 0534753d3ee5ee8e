import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../../components/AppText';
import IconChip from '../../../components/IconChip';
import { CARD_RADIUS } from '../../../constants/metrics';
import { MINUTE_MS } from '../../../constants/time';
import useFormFactor from '../../../hooks/useFormFactor';
import useTheme from '../../../hooks/useTheme';
import { useConfigStore } from '../../../stores/configStore';
import { startIdleTimer } from '../../../stores/displayStore';
import { findDevice, useHomeStore } from '../../../stores/homeStore';
import { formatTime } from '../../../utils/format';
import { getText } from '../../../utils/i18n';
import CallButton from '../../cameras/components/CallButton';
import CallControls from '../../cameras/components/CallControls';
import CameraStage from '../../cameras/components/CameraStage';
import FeedBadge from '../../cameras/components/FeedBadge';
import useCameraCall, { TALKING_TIMEOUT_MS } from '../../cameras/hooks/useCameraCall';
import useCameraSource from '../../cameras/hooks/useCameraSource';
import useIsLayerShown from '../../cameras/hooks/useIsLayerShown';
import { findPairedCamera } from '../doorbellRules';
import DoorLockList from './DoorLockList';
import RingWithoutCamera from './RingWithoutCamera';

const IDLE_TIMEOUT_MS = MINUTE_MS;

export default function DoorbellCall({ ring, onDismiss }) {
    const theme = useTheme();
    const insets = useSafeAreaInsets();
    const isTablet = useFormFactor() === 'tablet';
    const doorbell = useHomeStore(() => findDevice(ring.deviceId));
    const pairedCameraId = useConfigStore((config) => findPairedCamera(config.cameras, doorbell?.id)?.id);
    const cameraId = doorbell?.cameraId ?? pairedCameraId;
    const source = useCameraSource(cameraId);
    const isShown = useIsLayerShown('doorbell');
    const call = useCameraCall(source, isShown);
    const timeoutMs = call.isTalking ? TALKING_TIMEOUT_MS : IDLE_TIMEOUT_MS;
    const screenStyle = {
        backgroundColor: theme.mediaBackground,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
    };

    useEffect(() => {
        if (isShown) {
            return startIdleTimer(timeoutMs, onDismiss);
        }
    }, [isShown, timeoutMs, onDismiss, ring]);

    return (
        <View
            role="dialog"
            aria-label={getText('doorbell.title')}
            collapsable={false}
            onAccessibilityEscape={onDismiss}
            style={[styles.screen, isTablet && styles.tabletScreen, screenStyle]}
        >
            <View style={styles.call}>
                <View style={styles.header}>
                    <IconChip icon="bell-ring" size={48} color={theme.tones.amber} isActive />
                    <View style={styles.titles}>
                        <AppText role="heading" variant="title" numberOfLines={1}>
                            {doorbell?.name ?? getText('doorbell.title')}
                        </AppText>
                        <AppText role="alert" variant="label" isSecondary>
                            {getText(ring.ringCount > 1 ? 'doorbell.rangRepeatedly' : 'doorbell.rang', {
                                count: ring.ringCount,
                                time: formatTime(ring.rangAt),
                            })}
                        </AppText>
                    </View>
                    {cameraId && <FeedBadge feed={call.feed} size={15} />}
                </View>
                <View style={[styles.stage, isTablet && styles.tabletStage]}>
                    {cameraId ? <CameraStage source={source} call={call} /> : <RingWithoutCamera />}
                </View>
                <CallControls call={call}>
                    <CallButton
                        icon="close"
                        label={getText('common.dismiss')}
                        color={theme.tones.red}
                        onPress={onDismiss}
                    />
                </CallControls>
            </View>
            <DoorLockList doorbell={doorbell} style={isTablet ? styles.tabletLocks : styles.phoneLocks} />
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    tabletScreen: { flexDirection: 'row' },
    call: { flex: 1 },
    header: { padding: 16, flexDirection: 'row', alignItems: 'center', gap: 12 },
    titles: { flex: 1 },
    stage: { flex: 1, overflow: 'hidden' },
    tabletStage: { marginLeft: 16, borderRadius: CARD_RADIUS },
    tabletLocks: { flexGrow: 0, width: 300 },
    phoneLocks: { flexGrow: 0, maxHeight: '40%' },
});
