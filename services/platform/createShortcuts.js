import { reportError } from '../../utils/errorReporting';

/** The app's actions in Shortcuts. `native` is modules/shortcuts. */
export function createShortcuts(native) {
    return {
        /** Publishes `{ cameras, scenes }`: the names that Shortcuts offers for each parameter. */
        setOptions: (options) => native.setOptions(options),

        /**
         * Answers each request `{ action, argument }`, including one that launched the app. `handleRequest` resolves
         * to null, or to the text that says why the action was refused. Returns a stop function.
         */
        serveRequests(handleRequest) {
            async function answerRequest({ id, action, argument }) {
                await native.completeRequest(id, await handleRequest({ action, argument }));
            }

            function answerQueuedRequests() {
                native
                    .takeRequests()
                    .then((requests) => Promise.all(requests.map(answerRequest)))
                    .catch(reportError);
            }

            const subscription = native.addListener('onRequest', answerQueuedRequests);
            answerQueuedRequests();
            return () => subscription.remove();
        },
    };
}
