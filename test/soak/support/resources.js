import pickBy from 'lodash/pickBy';
import round from 'lodash/round';

import { expect, softExpect } from './soakTest';

const MAX_HEAP_GROWTH_PERCENT = 5;
// Chromium's listener count moves up and down by 3 between equal states. One leak a day would add 30 in the full run.
const COUNT_TOLERANCES = { domListeners: 9 };

/** Runs in the page, after any simulated clock is installed. `window.pendingTimers` maps each timer to its delay. */
function installTimerProbe() {
    const { setTimeout, setInterval, clearTimeout, clearInterval } = window;
    const pendingTimers = new Map();
    const createClearFunction = (clearTimer) => (timer) => {
        pendingTimers.delete(timer);
        clearTimer(timer);
    };
    Object.assign(window, {
        pendingTimers,
        setTimeout(callback, delayMs, ...args) {
            const timer = setTimeout(() => {
                pendingTimers.delete(timer);
                callback(...args);
            }, delayMs);
            pendingTimers.set(timer, delayMs);
            return timer;
        },
        setInterval(callback, delayMs, ...args) {
            const timer = setInterval(callback, delayMs, ...args);
            pendingTimers.set(timer, delayMs);
            return timer;
        },
        clearTimeout: createClearFunction(clearTimeout),
        clearInterval: createClearFunction(clearInterval),
    });
}

/** Sums the objects and array buffers of a heap snapshot. Compiled code is left out: the JIT compiler adds to it. */
function sumDataBytes({ snapshot: { meta }, nodes, strings }) {
    const [typeOffset, nameOffset, sizeOffset] = ['type', 'name', 'self_size'].map((field) =>
        meta.node_fields.indexOf(field),
    );
    let byteCount = 0;
    for (let index = 0; index < nodes.length; index += meta.node_fields.length) {
        const type = meta.node_types[typeOffset][nodes[index + typeOffset]];
        const isArrayBuffer = strings[nodes[index + nameOffset]] === 'system / JSArrayBufferData';
        if (isArrayBuffer || !['code', 'native'].includes(type)) {
            byteCount += nodes[index + sizeOffset];
        }
    }
    return byteCount;
}

/** Measures what the page holds on to. Call it before the page loads. */
export async function createResourceMonitor(page) {
    await page.addInitScript(installTimerProbe);
    const session = await page.context().newCDPSession(page);

    /** Stores and services keep their subscribers in sets, so this counts the functions in every live Set. */
    async function countSubscribers() {
        const objectGroup = 'subscribers';
        const prototype = await session.send('Runtime.evaluate', { expression: 'Set.prototype', objectGroup });
        const prototypeObjectId = prototype.result.objectId;
        const { objects } = await session.send('Runtime.queryObjects', { prototypeObjectId, objectGroup });
        function countFunctions() {
            return this.flatMap((set) => [...set]).filter((item) => typeof item === 'function').length;
        }
        const { result } = await session.send('Runtime.callFunctionOn', {
            objectId: objects.objectId,
            functionDeclaration: countFunctions.toString(),
        });
        await session.send('Runtime.releaseObjectGroup', { objectGroup });
        expect(result.value, result.description).toBeGreaterThan(0);
        return result.value;
    }

    async function countResources() {
        await session.send('HeapProfiler.collectGarbage');
        const { jsEventListeners } = await session.send('Memory.getDOMCounters');
        const pageCounts = await page.evaluate(() => {
            const { home, networkCamera } = window.standIns;
            const { eventListeners, notifications, streams } = home.getListenerCounts();
            return {
                timers: window.pendingTimers.size,
                sockets: networkCamera.getOpenSocketCount(),
                decoders: networkCamera.getOpenDecoderCount(),
                audioPlayers: networkCamera.getOpenAudioPlayerCount(),
                homeListeners: eventListeners,
                homeNotifications: notifications,
                homeStreams: streams,
            };
        });
        return { ...pageCounts, subscribers: await countSubscribers(), domListeners: jsEventListeners };
    }

    async function measureHeapBytes() {
        const chunks = [];
        const addChunk = ({ chunk }) => chunks.push(chunk);
        session.on('HeapProfiler.addHeapSnapshotChunk', addChunk);
        await session.send('HeapProfiler.takeHeapSnapshot');
        session.off('HeapProfiler.addHeapSnapshotChunk', addChunk);
        return sumDataBytes(JSON.parse(chunks.join('')));
    }

    /**
     * Waits until no count is above its value in `startCounts`, and otherwise fails the test without ending it.
     * `beforeCount` runs before each attempt, to move a simulated clock past short-lived timers.
     */
    function expectCountsToReturn(startCounts, beforeCount) {
        async function listGrownCounts() {
            await beforeCount?.();
            const hasGrown = (count, name) => count > startCounts[name] + (COUNT_TOLERANCES[name] ?? 0);
            return pickBy(await countResources(), hasGrown);
        }
        const message = `Counts above ${JSON.stringify(startCounts)}`;
        return softExpect.poll(listGrownCounts, message).toEqual({});
    }

    return { countResources, measureHeapBytes, expectCountsToReturn };
}

/** Fails the test, without ending it, if the heap grew by `maxPercent` or more. Returns the figures to print. */
export function expectStableHeap(startBytes, endBytes, maxPercent = MAX_HEAP_GROWTH_PERCENT) {
    const growthPercent = round((100 * (endBytes - startBytes)) / startBytes, 2);
    softExpect(growthPercent, 'Heap growth in percent').toBeLessThan(maxPercent);
    return { startBytes, endBytes, growthPercent };
}
