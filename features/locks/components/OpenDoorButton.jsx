import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import AppText from '../../../components/AppText';
import Touchable from '../../../components/controls/Touchable';
import Icon from '../../../components/Icon';
import { confirmAction } from '../../../components/overlay/confirmAction';
import { MIN_TARGET_SIZE } from '../../../constants/metrics';
import useDevice from '../../../hooks/useDevice';
import useTheme from '../../../hooks/useTheme';
import { showToast } from '../../../stores/toastStore';
import { applyAlpha } from '../../../utils/color';
import { getUnavailableTextKey } from '../../../utils/deviceStatus';
import { getText } from '../../../utils/i18n';
import CommandErrorNotice from '../../access/components/CommandErrorNotice';
import usePendingCommand from '../../access/hooks/usePendingCommand';
import { openDoor } from '../lockCommands';

const HOLD_DURATION_MS = 800;
const RESET_DURATION_MS = 150;

/** Pulls the latch when held. A tap asks for confirmation instead, which is the route that needs no holding. */
export default function OpenDoorButton({ latchId, isCompact }) {
    const theme = useTheme();
    const snapshot = useDevice(latchId);
    const { isSending, pendingValue } = usePendingCommand(snapshot);
    const [isHeld, setIsHeld] = useState(false);
    const unavailableTextKey = getUnavailableTextKey(snapshot);
    const isBusy = isSending || pendingValue !== undefined;
    const label = getText('locks.openDoor');
    const progressStyle = {
        width: isHeld ? '100%' : '0%',
        transitionDuration: isHeld ? HOLD_DURATION_MS : RESET_DURATION_MS,
        transitionProperty: 'width',
        transitionTimingFunction: 'linear',
        backgroundColor: applyAlpha(theme.tones.orange, 0.7),
    };

    async function pullLatch() {
        setIsHeld(false);
        if (await openDoor(latchId)) {
            showToast(getText('locks.openingDoor'));
        }
    }

    async function confirmOpening() {
        if (await confirmAction({ title: getText('locks.confirmOpenDoor'), confirmLabel: label })) {
            await pullLatch();
        }
    }

    return (
        <>
            <Touchable
                label={label}
                aria-busy={isBusy}
                isDisabled={isBusy || Boolean(unavailableTextKey)}
                delayLongPress={HOLD_DURATION_MS}
                onPressIn={() => setIsHeld(true)}
                onPressOut={() => setIsHeld(false)}
                onLongPress={pullLatch}
                onPress={confirmOpening}
                style={[
                    styles.button,
                    !isCompact && styles.large,
                    { backgroundColor: applyAlpha(theme.tones.orange, 0.16) },
                ]}
            >
                <Animated.View style={[styles.progress, progressStyle]} />
                <AppText size={isCompact ? 15 : 16} weight="bold">
                    {label}
                </AppText>
                <AppText size={12} isSecondary>
                    {getText(unavailableTextKey ?? 'locks.holdHint')}
                </AppText>
                <Icon name="door-open" color={theme.getReadableColor(theme.tones.orange)} style={styles.icon} />
            </Touchable>
            <CommandErrorNotice snapshot={snapshot} />
        </>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: MIN_TARGET_SIZE,
        paddingVertical: 6,
        paddingHorizontal: 48,
        borderRadius: 32,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
    },
    large: { minHeight: 64 },
    progress: { position: 'absolute', top: 0, bottom: 0, left: 0 },
    icon: { position: 'absolute', left: 18 },
});
