import fc from 'fast-check';

import { INTERVAL_MS } from '../../features/history/utils/series';
import { callStandIn, openApp, readStoredConfig } from '../support/app';
import { getTile } from '../support/dashboard';
import { AWAKE_BRIGHTNESS, DIM_BRIGHTNESS, expectBrightness, getButton } from '../support/panel';
import { EPISODES, expectLiveCamera, showPage } from './support/episodes';
import { emitHomeEvents, homeEventArbitrary } from './support/homeEvents';
import { createResourceMonitor, expectStableHeap } from './support/resources';
import { disablePainting, expect, listFaults, printFigures, sampleValues, selectSize, test } from './support/soakTest';

const HOUR_MS = 3_600_000;
// The full run crosses the end of a month and the change to summer time.
const START_TIME = Date.parse('2027-03-10T08:00:00+01:00');
const HOURS_PER_EPISODE = 24 / EPISODES.length;
const EVENTS_PER_BATCH = 20;
const DAYS_PER_REPORT = 5;

const createArray = (arbitrary, length) => fc.array(arbitrary, { minLength: length, maxLength: length });
const batchArbitrary = createArray(homeEventArbitrary, EVENTS_PER_BATCH);
const dayArbitrary = fc.record({
    episodes: fc.shuffledSubarray(EPISODES, { minLength: EPISODES.length }),
    hourlyBatches: createArray(batchArbitrary, 24),
});

async function wakePanel(page) {
    await getButton(page, 'Wake the panel').tap();
    await expectBrightness(page, AWAKE_BRIGHTNESS);
    await expectLiveCamera(page, 'Porch');
}

/** Fires every timer until the panel has dimmed and its cameras have disconnected. */
async function runUntilIdle(page) {
    await page.clock.runFor('04:00');
    await expectBrightness(page, DIM_BRIGHTNESS);
}

/** Jumps to the next full hour, one history interval at a time. Each timer that is due fires once per jump. */
async function skipToNextHour(page) {
    const now = await page.evaluate(() => Date.now());
    for (let remainingMs = HOUR_MS - (now % HOUR_MS); remainingMs > 0; remainingMs -= INTERVAL_MS) {
        await page.clock.fastForward(Math.min(remainingMs, INTERVAL_MS));
    }
}

async function simulateDay(page, { episodes, hourlyBatches }) {
    for (const [hour, events] of hourlyBatches.entries()) {
        if (hour % HOURS_PER_EPISODE === 0) {
            await wakePanel(page);
            await episodes[hour / HOURS_PER_EPISODE](page, events);
            await runUntilIdle(page);
        } else {
            await emitHomeEvents(page, events);
        }
        await skipToNextHour(page);
    }
    expect(await listFaults(page)).toEqual([]);
    // The stand-ins' request logs would count as heap growth.
    await page.evaluate(() => {
        window.standIns.home.clearWrites();
        window.standIns.weather.listRequests().length = 0;
    });
}

/** Visits each page and resolves to the text and accessibility tree of each tile that shows devices, by tile id. */
async function readDeviceTiles(page) {
    const contents = {};
    const showsDevices = ({ kind, accessoryIds }) =>
        kind === 'floorPlan' || (kind !== 'camera' && accessoryIds.length > 0);
    for (const { index, tiles } of (await readStoredConfig(page)).layouts[0].pages) {
        await showPage(page, index + 1);
        // A tile that has just mounted shows its cached value until the device answers.
        await page.clock.runFor(2000);
        for (const { id } of tiles.filter(showsDevices)) {
            contents[id] = await getTile(page, id).ariaSnapshot();
        }
    }
    return contents;
}

/** Runs in the page. Gives `homes` to the home stand-in as soon as it exists, before the app reads from it. */
function launchWithHomes(homes) {
    Object.defineProperty(window, 'standIns', { set: (standIns) => standIns.home.setHomes(homes) });
}

/** Compares each tile with what a new launch reads from the same home. Resolves to the number of tiles. */
async function expectTilesToEqualHome(page) {
    // A time inside a history interval, so that no chart gains a value between the two readings.
    await page.clock.setFixedTime(await page.evaluate(() => Date.now()));
    const tiles = await readDeviceTiles(page);
    await page.addInitScript(launchWithHomes, await callStandIn(page, 'home', 'getHomes'));
    await page.reload();
    await expect(getButton(page, 'Edit')).toBeVisible();
    await expect.poll(() => readDeviceTiles(page)).toEqual(tiles);
    return Object.keys(tiles).length;
}

test(
    'simulated days on the wall leak nothing and leave every tile equal to the home',
    { tag: '@short' },
    async ({ page }) => {
        const { warmUpDayCount, dayCount } = selectSize({
            full: { warmUpDayCount: 2, dayCount: 30 },
            short: { warmUpDayCount: 1, dayCount: 1 },
        });
        const days = sampleValues(dayArbitrary, warmUpDayCount + dayCount);
        await disablePainting(page);
        await page.clock.install({ time: START_TIME });
        const monitor = await createResourceMonitor(page);
        await openApp(page, { scenario: 'demo' });
        await expectLiveCamera(page, 'Porch');
        await runUntilIdle(page);

        for (const day of days.slice(0, warmUpDayCount)) {
            await simulateDay(page, day);
        }
        const startCounts = await monitor.countResources();
        const startBytes = await monitor.measureHeapBytes();
        for (const [dayIndex, day] of days.slice(warmUpDayCount).entries()) {
            if (dayIndex % DAYS_PER_REPORT === 1) {
                printFigures({ dayIndex, heapBytes: await monitor.measureHeapBytes() });
            }
            await simulateDay(page, day);
        }

        await monitor.expectCountsToReturn(startCounts, () => page.clock.runFor(35_000));
        const endCounts = await monitor.countResources();
        const heap = expectStableHeap(startBytes, await monitor.measureHeapBytes());
        printFigures({ dayCount, eventCount: dayCount * 24 * EVENTS_PER_BATCH, heap, startCounts, endCounts });

        await wakePanel(page);
        await emitHomeEvents(page, sampleValues(homeEventArbitrary, 200));
        printFigures({ equalTileCount: await expectTilesToEqualHome(page) });
    },
);
