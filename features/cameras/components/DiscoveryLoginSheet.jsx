import { useEffect, useState } from 'react';

import AppText from '../../../components/AppText';
import Button from '../../../components/controls/Button';
import Notice from '../../../components/feedback/Notice';
import Sheet from '../../../components/overlay/Sheet';
import { useServices } from '../../../services/ServicesContext';
import { reportError } from '../../../utils/errorReporting';
import { getText } from '../../../utils/i18n';
import { describeFeedProblem } from '../utils/feedProblems';
import LoginFields from './LoginFields';

/** Asks for the login of a discovered `camera` and finds its stream. Closes with `{ url, username, password }`. */
export default function DiscoveryLoginSheet({ camera, onClose }) {
    const { cameraDiscovery } = useServices();
    const [login, setLogin] = useState({ username: '', password: '' });
    const [controller, setController] = useState(null);
    const [failureStatus, setFailureStatus] = useState(null);
    const problem = describeFeedProblem({ status: failureStatus });

    useEffect(() => () => controller?.abort(), [controller]);

    async function connectCamera() {
        const request = new AbortController();
        const trimmedLogin = { ...login, username: login.username.trim() };
        setController(request);
        setFailureStatus(null);
        const { status, url } = await cameraDiscovery
            .resolveStream(camera, trimmedLogin, { signal: request.signal })
            .catch((error) => {
                reportError(error);
                return { status: 'unreachable' };
            });
        setController(null);
        if (status === 'ok') {
            onClose({ url, ...trimmedLogin });
        } else {
            setFailureStatus(status);
        }
    }

    return (
        <Sheet
            title={camera.name || getText('kinds.camera')}
            subtitle={camera.host}
            isFullHeight
            hasUnsavedChanges={login.username !== '' || login.password !== ''}
            onClose={onClose}
        >
            <AppText isSecondary>{getText('discovery.loginHint')}</AppText>
            <LoginFields
                {...login}
                onChange={(patch) => setLogin({ ...login, ...patch })}
                onSubmit={controller ? undefined : connectCamera}
            />
            {problem && (
                <Notice
                    severity="error"
                    message={failureStatus === 'notFound' ? getText('discovery.noStream') : problem.title}
                />
            )}
            <Button
                variant="primary"
                label={getText('discovery.connect')}
                isBusy={controller !== null}
                onPress={connectCamera}
            />
        </Sheet>
    );
}
