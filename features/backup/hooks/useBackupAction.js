import { useRef, useState } from 'react';

import { explainBackupError } from '../BackupError';

/**
 * Runs one action at a time. `runAction(name, performAction, fallbackProblem)` sets `pendingAction` to `name` while
 * `performAction()` is pending, and `errorMessage` if it rejects.
 */
export default function useBackupAction() {
    const isRunningRef = useRef(false);
    const [state, setState] = useState({ pendingAction: null, errorMessage: null });

    async function runAction(name, performAction, fallbackProblem) {
        if (isRunningRef.current) {
            return;
        }
        isRunningRef.current = true;
        setState({ pendingAction: name, errorMessage: null });
        const errorMessage = await performAction().then(
            () => null,
            (error) => explainBackupError(error, fallbackProblem),
        );
        isRunningRef.current = false;
        setState({ pendingAction: null, errorMessage });
    }

    return { ...state, runAction };
}
