import { createPresence } from '../../services/platform/createPresence';
import { dimPanel } from '../../stores/displayStore';
import { createInMemoryFrontCamera } from './createInMemoryFrontCamera';

const STORAGE_KEY = 'standIn.hasRequestedCamera';
const WALK_DELAY_MS = 4000;

/** The real presence service over an in-memory camera. `?camera=denied` refuses the permission. */
export function createPresenceStandIn({ query, scenario }) {
    const camera = createInMemoryFrontCamera({
        isAllowed: query.get('camera') !== 'denied',
        hasRequestedAccess: scenario !== 'fresh' || localStorage.getItem(STORAGE_KEY) !== null,
        onAccessRequest: () => localStorage.setItem(STORAGE_KEY, 'true'),
    });

    function dimAndMovePerson() {
        dimPanel();
        setTimeout(camera.controls.movePerson, WALK_DELAY_MS);
    }

    return {
        ...createPresence(camera),
        controls: camera.controls,
        debugActions: [{ label: 'Dim, then walk past the front camera', run: dimAndMovePerson }],
    };
}
