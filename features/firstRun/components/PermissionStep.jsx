import { useRef, useState } from 'react';

import Button from '../../../components/controls/Button';
import Notice from '../../../components/feedback/Notice';
import { getText } from '../../../utils/i18n';
import usePermission from '../../permissions/hooks/usePermission';
import StepLayout from './StepLayout';

/** Explains the permission `name`, and raises the system's prompt only when the owner continues. */
export default function PermissionStep({ name, onGrant, onSkip }) {
    const { requestAccess } = usePermission(name);
    const [phase, setPhase] = useState('explaining');
    const isSkipped = useRef(false);

    async function requestPermission() {
        setPhase('requesting');
        const status = await requestAccess();
        if (status === 'denied') {
            setPhase('denied');
        } else if (!isSkipped.current) {
            onGrant();
        }
    }

    // Skipping stays possible during a request, so one that never settles cannot block first run.
    function skipStep() {
        isSkipped.current = true;
        onSkip();
    }

    const actions = (
        <>
            <Button
                variant="primary"
                label={getText('common.continue')}
                isBusy={phase === 'requesting'}
                onPress={phase === 'denied' ? skipStep : requestPermission}
            />
            {phase !== 'denied' && <Button variant="plain" label={getText('firstRun.skip')} onPress={skipStep} />}
        </>
    );

    return (
        <StepLayout step={name} actions={actions}>
            {phase === 'denied' && <Notice severity="warning" message={getText(`firstRun.${name}.denied`)} />}
        </StepLayout>
    );
}
