import { requestHomeAccess, useHomeStore } from '../../stores/homeStore';
import { useInstallStore } from '../../stores/installStore';

const convertAnswerToStatus = (isGranted) => (isGranted ? 'granted' : 'denied');
const convertHomeStatus = (status) => (['ready', 'noHome'].includes(status) ? 'granted' : status);

/**
 * The system permissions, in the order that first run asks for them. `getStatus(services)` never raises a prompt, and
 * `requestAccess(services)` may. Both resolve to 'loading', 'notRequested', 'granted' or 'denied'.
 */
export const PERMISSIONS = {
    home: {
        icon: 'home-variant',
        getStatus: async () => convertHomeStatus(useHomeStore.getState().status),
        requestAccess: () => requestHomeAccess().then(convertHomeStatus),
        subscribe: (listener) => useHomeStore.subscribe(listener),
    },
    localNetwork: {
        icon: 'wifi',
        // iOS has no query for this permission: the first check raises the prompt.
        getStatus: async ({ cameraDiscovery }) =>
            useInstallStore.getState().hasRequestedLocalNetwork
                ? cameraDiscovery.requestLocalNetworkAccess()
                : 'notRequested',
        async requestAccess({ cameraDiscovery }) {
            useInstallStore.setState({ hasRequestedLocalNetwork: true });
            return cameraDiscovery.requestLocalNetworkAccess();
        },
    },
    calendar: {
        icon: 'calendar-month',
        getStatus: async ({ calendar }) => calendar.getAccessStatus(),
        requestAccess: async ({ calendar }) => convertAnswerToStatus(await calendar.requestAccess()),
    },
    camera: {
        icon: 'camera-front-variant',
        getStatus: async ({ presence }) => presence.getAccessStatus(),
        requestAccess: async ({ presence }) => convertAnswerToStatus(await presence.requestAccess()),
    },
};
