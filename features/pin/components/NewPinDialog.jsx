import { useState } from 'react';

import { showToast } from '../../../stores/toastStore';
import { reportError } from '../../../utils/errorReporting';
import { getText } from '../../../utils/i18n';
import useUnattended from '../hooks/useUnattended';
import { savePin } from '../pinStorage';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../utils/pinRules';
import PinDialog from './PinDialog';
import PinEntry from './PinEntry';
import PinMessage from './PinMessage';

/** Asks for a new PIN twice. Closes with true once it is in the keychain. */
export default function NewPinDialog({ onClose }) {
    const [firstEntry, setFirstEntry] = useState(null);
    const [problem, setProblem] = useState(null);
    const cancelDialog = () => onClose(false);

    useUnattended(cancelDialog);

    function restartEntry(problemName) {
        setFirstEntry(null);
        setProblem(problemName);
    }

    function acceptFirstEntry(pin) {
        setFirstEntry(pin);
        setProblem(null);
    }

    async function confirmPin(pin) {
        if (pin !== firstEntry) {
            restartEntry('mismatch');
            return;
        }
        try {
            await savePin(pin);
            showToast(getText('pin.saved'));
            onClose(true);
        } catch (error) {
            reportError(error);
            restartEntry('saveFailed');
        }
    }

    return (
        <PinDialog title={getText(firstEntry ? 'pin.repeat' : 'pin.choose')} onCancel={cancelDialog}>
            <PinEntry digitCount={firstEntry?.length} onSubmit={firstEntry ? confirmPin : acceptFirstEntry}>
                {problem && <PinMessage isError text={getText(`pin.problems.${problem}`)} />}
                {!problem && !firstEntry && (
                    <PinMessage text={getText('pin.lengthHint', { min: MIN_PIN_LENGTH, max: MAX_PIN_LENGTH })} />
                )}
            </PinEntry>
        </PinDialog>
    );
}
