import mitt from 'mitt';

import { createDemoHome } from '../../dev/demo/demoHome';
import { createInMemoryHome } from '../../dev/standIns/home/createInMemoryHome';
import { connectHome } from '../../features/home/connectHome';
import { createHomeSystem } from '../../services/home/createHomeSystem';
import { requestHomeAccess } from '../../stores/homeStore';

/** Connects the home and device stores to an in-memory home. `options` are those of createInMemoryHome. */
export async function startTestHome(options = {}) {
    const native = createInMemoryHome({ homes: [createDemoHome()], ...options });
    const home = createHomeSystem(native);
    const emitter = mitt();

    function addListener(eventName, listener) {
        emitter.on(eventName, listener);
        return () => emitter.off(eventName, listener);
    }

    const stop = connectHome({
        home,
        network: { onReconnect: (listener) => addListener('reconnect', listener) },
        appState: { addEventListener: (_, listener) => ({ remove: addListener('appState', listener) }) },
    });
    if (native.hasRequestedAccess()) {
        await requestHomeAccess();
    }
    return {
        home,
        native,
        controls: native.controls,
        stop,
        reconnectNetwork: () => emitter.emit('reconnect'),
        setAppState: (state) => emitter.emit('appState', state),
    };
}
