import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * Stores one versioned value under `key` and a second copy under `${key}.lastGood`, writing one after the other,
 * so that an interrupted write always leaves a readable copy.
 */
export function createRedundantStorage({ key, version, schema }) {
    const lastGoodKey = `${key}.lastGood`;
    let isLastGoodIntact = true;

    async function readCopy(copyKey) {
        const text = await AsyncStorage.getItem(copyKey);
        if (text === null) {
            return { status: 'missing' };
        }
        try {
            const envelope = JSON.parse(text);
            return envelope.version > version
                ? { status: 'newerVersion' }
                : { status: 'loaded', state: schema.parse(envelope.state), text };
        } catch {
            return { status: 'unreadable' };
        }
    }

    async function archiveCopy(copyKey) {
        const text = await AsyncStorage.getItem(copyKey);
        if (text !== null) {
            await AsyncStorage.setItem(`${copyKey}.unreadable.${Date.now()}`, text);
        }
    }

    async function writeLastGood(text) {
        isLastGoodIntact = false;
        await AsyncStorage.setItem(lastGoodKey, text);
        isLastGoodIntact = true;
    }

    return {
        /** Resolves to `{ status, state? }`: 'missing', 'loaded', 'recovered', 'unreadable' or 'newerVersion'. */
        async readState() {
            const primary = await readCopy(key);
            if (primary.status === 'loaded') {
                isLastGoodIntact = (await AsyncStorage.getItem(lastGoodKey)) === primary.text;
                return primary;
            }
            if (primary.status === 'newerVersion') {
                return primary;
            }
            const lastGood = await readCopy(lastGoodKey);
            if (lastGood.status === 'loaded') {
                return { status: 'recovered', state: lastGood.state };
            }
            return lastGood.status === 'missing' ? primary : lastGood;
        },

        /** Writes both copies. One that may be damaged goes first, so the only intact copy is never overwritten. */
        async writeState(state) {
            const text = JSON.stringify({ version, state });
            if (isLastGoodIntact) {
                await AsyncStorage.setItem(key, text);
                await writeLastGood(text);
            } else {
                await writeLastGood(text);
                await AsyncStorage.setItem(key, text);
            }
        },

        archivePrimary: () => archiveCopy(key),
        archiveLastGood: () => archiveCopy(lastGoodKey),
    };
}
