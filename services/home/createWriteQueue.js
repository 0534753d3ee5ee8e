import omit from 'lodash/omit';

/**
 * Sends one batch of values at a time, and merges the values that arrive meanwhile into the next batch.
 * `sendBatch(values)` resolves to null, 'refused' or 'failed'. `onSettled()` is called after each batch.
 */
export function createWriteQueue({ sendBatch, onSettled }) {
    let activeBatch = null;
    let nextBatch = null;

    function createBatch() {
        const batch = { values: {} };
        batch.result = new Promise((resolve) => {
            batch.resolve = resolve;
        });
        return batch;
    }

    function discardQueuedValues() {
        nextBatch?.resolve(false);
        nextBatch = null;
    }

    async function sendNextBatch() {
        activeBatch = nextBatch;
        nextBatch = null;
        const failure = await sendBatch(activeBatch.values);
        activeBatch.resolve(failure === null);
        activeBatch = null;
        if (failure === 'failed') {
            discardQueuedValues();
        }
        if (nextBatch) {
            sendNextBatch();
        }
        onSettled();
    }

    return {
        discardQueuedValues,

        getPendingValues: () => ({ ...activeBatch?.values, ...nextBatch?.values }),

        /** Resolves to whether the batch that contains `values` was accepted. */
        enqueueValues(values) {
            nextBatch ??= createBatch();
            // Keys stay in order of their latest change: a brightness written after `on: false` turns a lamp on.
            nextBatch.values = { ...omit(nextBatch.values, Object.keys(values)), ...values };
            const { result } = nextBatch;
            if (!activeBatch) {
                sendNextBatch();
            }
            return result;
        },
    };
}
