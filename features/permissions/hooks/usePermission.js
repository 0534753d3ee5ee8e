import { useEffect, useState } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { subscribeToForeground } from '../../../utils/appState';
import { combineStopFunctions } from '../../../utils/combineStopFunctions';
import { reportError } from '../../../utils/errorReporting';
import { PERMISSIONS } from '../permissions';

function reportAsDenied(error) {
    reportError(error);
    return 'denied';
}

/**
 * Tracks the entry `name` of PERMISSIONS, also across a visit to the system's settings.
 * Returns `{ status, requestAccess, openSystemSettings }`. `requestAccess()` resolves to the new status.
 */
export default function usePermission(name) {
    const services = useServices();
    const permission = PERMISSIONS[name];
    const [status, setStatus] = useState('loading');

    useEffect(() => {
        const refreshStatus = () => permission.getStatus(services).catch(reportAsDenied).then(setStatus);
        refreshStatus();
        return combineStopFunctions([subscribeToForeground(refreshStatus), permission.subscribe?.(refreshStatus)]);
    }, [permission, services]);

    async function requestAccess() {
        const nextStatus = await permission.requestAccess(services).catch(reportAsDenied);
        setStatus(nextStatus);
        return nextStatus;
    }

    const openSystemSettings = () => services.systemSettings.openAppSettings();

    return { status, requestAccess, openSystemSettings };
}
