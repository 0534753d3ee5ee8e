import { useEffect, useState } from 'react';

import Button from '../../../components/controls/Button';
import Notice from '../../../components/feedback/Notice';
import { useServices } from '../../../services/ServicesContext';
import { subscribeToNewTopOverlay } from '../../../stores/overlayStore';
import { reportError } from '../../../utils/errorReporting';
import { getText } from '../../../utils/i18n';
import useUnattended from '../hooks/useUnattended';
import { verifyPin } from '../pinStorage';
import LockoutCountdown from './LockoutCountdown';
import NewPinDialog from './NewPinDialog';
import PinDialog from './PinDialog';
import PinEntry from './PinEntry';
import PinMessage from './PinMessage';

/** Closes with true once the PIN is verified, or once the device's owner has replaced it. */
export default function PinPrompt({ purpose, status, isPersistent, onClose }) {
    const { ownerAuthentication } = useServices();
    const [lockedUntil, setLockedUntil] = useState(() => (status.lockedUntil > Date.now() ? status.lockedUntil : 0));
    const [problem, setProblem] = useState(null);
    const [isResetting, setIsResetting] = useState(false);
    const isLockedOut = lockedUntil > 0;
    const cancelPrompt = () => onClose(false);

    // Otherwise the next person to enter the PIN would complete a command that someone else started.
    useUnattended(cancelPrompt, !isPersistent);
    // Its pending command would block the Unlock or Disarm button of a ring or an alert that covers the prompt.
    useEffect(
        () => (isPersistent ? undefined : subscribeToNewTopOverlay(() => onClose(false))),
        [isPersistent, onClose],
    );

    function showError(problemName, error) {
        reportError(error);
        setProblem(problemName);
    }

    async function submitPin(pin) {
        setProblem(null);
        const result = await verifyPin(pin);
        if (result.isAccepted) {
            onClose(true);
        } else if (result.lockedUntil > 0) {
            setLockedUntil(result.lockedUntil);
        } else {
            setProblem('wrongPin');
        }
    }

    async function startReset() {
        const result = await ownerAuthentication.authenticateOwner(getText('pin.resetReason'));
        setIsResetting(result === 'authenticated');
        setProblem(result === 'authenticated' ? null : result);
    }

    if (isResetting) {
        return <NewPinDialog onClose={(isSaved) => (isSaved ? onClose(true) : setIsResetting(false))} />;
    }
    return (
        <PinDialog
            title={getText(`pin.prompts.${purpose}`)}
            onCancel={cancelPrompt}
            action={
                <Button
                    isCompact
                    variant="plain"
                    label={getText('pin.forgot')}
                    onPress={() => startReset().catch((error) => showError('rejected', error))}
                />
            }
        >
            {status.isUnreadable ? (
                <Notice severity="error" message={getText(`pin.problems.${problem ?? 'unreadable'}`)} />
            ) : (
                <PinEntry
                    digitCount={status.digitCount}
                    isDisabled={isLockedOut}
                    onSubmit={(pin) => submitPin(pin).catch((error) => showError('unreadable', error))}
                >
                    {isLockedOut && <LockoutCountdown lockedUntil={lockedUntil} onEnd={() => setLockedUntil(0)} />}
                    {problem && <PinMessage isError text={getText(`pin.problems.${problem}`)} />}
                </PinEntry>
            )}
        </PinDialog>
    );
}
