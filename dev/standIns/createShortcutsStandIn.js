import mitt from 'mitt';

import { createId } from '../../utils/createId';

/** Stands in for modules/shortcuts. `?shortcut=ACTION&shortcutArgument=TEXT` is an intent that launches the app. */
export function createShortcutsStandIn({ query }) {
    const emitter = mitt();
    const queuedRequests = [];
    const resolversById = new Map();
    let options = { cameras: [], scenes: [] };

    /** Resolves to null, or to the refusal that Shortcuts would show. */
    function runIntent(action, argument = '') {
        return new Promise((resolve) => {
            const id = createId();
            resolversById.set(id, resolve);
            queuedRequests.push({ id, action, argument: String(argument) });
            emitter.emit('onRequest');
        });
    }

    if (query.has('shortcut')) {
        runIntent(query.get('shortcut'), query.get('shortcutArgument') ?? '');
    }

    return {
        takeRequests: async () => queuedRequests.splice(0),

        addListener(eventName, listener) {
            emitter.on(eventName, listener);
            return { remove: () => emitter.off(eventName, listener) };
        },

        async completeRequest(id, refusal) {
            resolversById.get(id)(refusal);
            resolversById.delete(id);
        },

        async setOptions(nextOptions) {
            options = nextOptions;
        },

        controls: { runIntent, getOptions: () => options },
        debugActions: [
            { label: 'Show page 2', run: () => runIntent('showPage', 2) },
            { label: 'Show the first camera', run: () => runIntent('showCamera', options.cameras[0]) },
            { label: 'Run the first scene', run: () => runIntent('runScene', options.scenes[0]) },
            { label: 'Wake the panel', run: () => runIntent('wakePanel') },
            { label: 'Dim the panel', run: () => runIntent('dimPanel') },
        ],
    };
}
