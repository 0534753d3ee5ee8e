import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { z } from 'zod';

import { createPersistedStore, loadStore, resetStore, saveStore } from '../../../stores/createPersistedStore';
import { useStorageStatusStore } from '../../../stores/storageStatusStore';

jest.mock('../../../utils/errorReporting');

const KEY = 'counter';
const writeItem = AsyncStorage.setItem.getMockImplementation();

async function launchStore() {
    const store = createPersistedStore({
        key: KEY,
        schema: z.object({ count: z.int() }),
        initialState: { count: 0 },
        isEssential: true,
        loadsOnCreation: false,
    });
    await loadStore(store);
    return store;
}

function saveCount(store, count) {
    store.setState({ count });
    return saveStore(store);
}

/** Lets `successCount` writes through, truncates the next one, and refuses all later ones. */
function interruptWrites(successCount) {
    let writeCount = 0;
    AsyncStorage.setItem.mockImplementation(async (key, text) => {
        writeCount += 1;
        if (writeCount <= successCount) {
            return writeItem(key, text);
        }
        if (writeCount === successCount + 1) {
            await writeItem(key, text.slice(0, text.length / 2));
        }
        throw new Error('The write was interrupted');
    });
}

async function listArchivedTexts() {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('.unreadable.'));
    return Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
}

async function resetStorage() {
    AsyncStorage.setItem.mockImplementation(writeItem);
    useStorageStatusStore.setState(useStorageStatusStore.getInitialState());
    await AsyncStorage.clear();
}

beforeEach(resetStorage);

test('a saved state is loaded at the next launch', async () => {
    await saveCount(await launchStore(), 7);
    expect((await launchStore()).getState()).toEqual({ count: 7 });
});

describe.each(['{"version":1,"sta', 'null', '{"version":1,"state":{"count":"seven"}}'])('stored text %s', (text) => {
    beforeEach(async () => {
        await saveCount(await launchStore(), 7);
        await AsyncStorage.setItem(KEY, text);
    });

    test('is replaced by the last good copy', async () => {
        expect((await launchStore()).getState()).toEqual({ count: 7 });
    });

    test('is archived', async () => {
        await launchStore();
        expect(await listArchivedTexts()).toEqual([text]);
    });

    test('is reported to the owner', async () => {
        await launchStore();
        expect(useStorageStatusStore.getState().loadProblem).toBe('recovered');
    });
});

test.each([
    ['unreadable', 'damaged'],
    ['newerVersion', '{"version":2,"state":{}}'],
])('a store whose only copy is %s is not written', async (expectedProblem, text) => {
    await AsyncStorage.setItem(KEY, text);
    await saveCount(await launchStore(), 1);
    expect(await AsyncStorage.getItem(KEY)).toBe(text);
    expect(useStorageStatusStore.getState().loadProblem).toBe(expectedProblem);
});

test('a reset archives the unreadable copy', async () => {
    await AsyncStorage.setItem(KEY, 'damaged');
    await resetStore(await launchStore());
    expect(await listArchivedTexts()).toEqual(['damaged']);
});

test('a state that violates the schema does not replace the stored one', async () => {
    const store = await launchStore();
    await saveCount(store, 7);
    await saveCount(store, 'eight');
    expect((await launchStore()).getState()).toEqual({ count: 7 });
});

test('a failed save is reported until a retry succeeds', async () => {
    const store = await launchStore();
    interruptWrites(0);
    await saveCount(store, 1);
    expect(useStorageStatusStore.getState().unsavedKeys).toEqual([KEY]);

    AsyncStorage.setItem.mockImplementation(writeItem);
    await saveStore(store);
    expect(useStorageStatusStore.getState().unsavedKeys).toEqual([]);
});

test('after any series of interrupted writes, a launch loads the last saved state or a later one', async () => {
    const stepArbitrary = fc.record({ successCount: fc.integer({ min: 0, max: 2 }), relaunches: fc.boolean() });
    await fc.assert(
        fc
            .asyncProperty(fc.array(stepArbitrary, { minLength: 1 }), async (steps) => {
                let store = await launchStore();
                let lastSavedCount = 1;
                await saveCount(store, lastSavedCount);
                for (const [index, { successCount, relaunches }] of steps.entries()) {
                    interruptWrites(successCount);
                    lastSavedCount = (await saveCount(store, index + 2)) ? index + 2 : lastSavedCount;
                    AsyncStorage.setItem.mockImplementation(writeItem);
                    store = relaunches ? await launchStore() : store;
                }
                expect((await launchStore()).getState().count).toBeGreaterThanOrEqual(lastSavedCount);
            })
            .beforeEach(resetStorage),
    );
});
