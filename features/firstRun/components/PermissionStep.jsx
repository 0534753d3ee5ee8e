import { useState } from 'react';

import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { getText } from '../../../utils/i18n';
import usePermission from '../../permissions/usePermission';
import StepLayout from './StepLayout';

/** Explains the permission `name`, and raises the system's prompt only when the owner continues. */
export default function PermissionStep({ name, onGrant, onSkip }) {
    const { requestAccess } = usePermission(name);
    const [phase, setPhase] = useState('explaining');

    async function requestPermission() {
        setPhase('requesting');
        if ((await requestAccess()) === 'denied') {
            setPhase('denied');
        } else {
            onGrant();
        }
    }

    const actions = (
        <>
            <Button
                variant="primary"
                label={getText('common.continue')}
                isBusy={phase === 'requesting'}
                onPress={phase === 'denied' ? onSkip : requestPermission}
            />
            {phase === 'explaining' && <Button variant="plain" label={getText('firstRun.skip')} onPress={onSkip} />}
        </>
    );

    return (
        <StepLayout step={name} actions={actions}>
            {phase === 'denied' && <Notice severity="warning" message={getText(`firstRun.${name}.denied`)} />}
        </StepLayout>
    );
}
