import { createDemoHome, createSecondDemoHome } from '../../demo/demoHome';
import { growHome } from '../../demo/demoHomeGenerator';
import { createCameraView } from './createCameraView';
import { createInMemoryHome } from './createInMemoryHome';
import { buildHome, prefixHomeIds } from './rawHomeBuilders';

const DEFAULT_LATENCY_MS = 20;

function createHomes(query) {
    if (query.get('home') === 'none') {
        return [];
    }
    const isGenerated = query.get('home') === 'generated';
    const firstHome = isGenerated ? buildHome({ id: 'generated', name: 'Generated Home' }) : createDemoHome();
    const homes = [growHome(firstHome, Number(query.get('homeSize')))];
    if (query.get('home') === 'several') {
        homes.push(createSecondDemoHome());
    }
    const idPrefix = query.get('idPrefix');
    return idPrefix ? homes.map((home) => prefixHomeIds(home, idPrefix)) : homes;
}

/**
 * Creates the browser's stand-in for modules/home. The app's writes are kept in localStorage.
 * Query options: `home=none|denied|several|generated`, `homeSize=N` services, `idPrefix=x` and `latency=ms`.
 */
export function createHomeStandIn({ query, scenario }) {
    const storageKey = `standIns.home.${scenario}`;
    const savedState = JSON.parse(localStorage.getItem(storageKey));
    const writes = new Map(savedState?.writes);
    const saveState = () => localStorage.setItem(storageKey, JSON.stringify({ writes: [...writes] }));

    function saveWrite(characteristicId, value) {
        writes.delete(characteristicId);
        writes.set(characteristicId, value);
        saveState();
    }

    const home = createInMemoryHome({
        homes: createHomes(query),
        isAuthorized: query.get('home') !== 'denied',
        hasRequestedAccess: scenario !== 'fresh' || savedState !== null,
        latencyMs: Number(query.get('latency') ?? DEFAULT_LATENCY_MS),
        savedWrites: writes,
        onWrite: saveWrite,
        onAccessRequest: saveState,
    });
    return {
        ...home,
        CameraView: createCameraView(home.cameraStore),
        debugActions: [{ label: 'Restart the hub', run: home.controls.restartHub }],
    };
}
