import fc from 'fast-check';
import countBy from 'lodash/countBy';
import sumBy from 'lodash/sumBy';

import { buildLayout } from '../../../features/dashboard/autoLayout/buildLayout';
import { countRows, getArea } from '../../../features/dashboard/layout/gridPlacement';
import { findLockedTileIds } from '../../../features/premium/utils/gate';
import { listTiles } from '../../../stores/configQueries';
import { createEmptyConfig } from '../../../stores/configSchema';
import { useHomeStore } from '../../../stores/homeStore';
import { findLayoutViolation } from '../../../stores/layoutValidation';
import { startTestHome } from '../../support/startTestHome';

let demoDevices;

function buildDashboard({ devices = demoDevices, isPremium = false, cameras = [], formFactor = 'shared' } = {}) {
    const emptyLayout = { ...createEmptyConfig().layouts[0], formFactor };
    const layout = buildLayout(emptyLayout, devices, { tiles: [], cameras, isPremium });
    return { layout, tiles: listTiles({ layouts: [layout] }) };
}

function assertForAnyHome(assertion) {
    const optionsArbitrary = fc.record({ devices: fc.shuffledSubarray(demoDevices), isPremium: fc.boolean() });
    fc.assert(fc.property(optionsArbitrary, assertion), { numRuns: 300 });
}

beforeAll(async () => {
    const testHome = await startTestHome();
    demoDevices = useHomeStore.getState().devices;
    testHome.stop();
});

test.each(['shared', 'phone'])('any home gives a valid %s layout', (formFactor) => {
    assertForAnyHome((options) => {
        expect(findLayoutViolation(buildDashboard({ ...options, formFactor }).layout)).toBeNull();
    });
});

test('any home gives full pages, and a last page of full rows', () => {
    assertForAnyHome((options) => {
        const { pages } = buildDashboard(options).layout;
        const expectedAreas = pages.map((page) => 8 * (page === pages.at(-1) ? countRows(page.tiles) : 6));

        expect(pages.map(({ tiles }) => sumBy(tiles, getArea))).toEqual(expectedAreas);
    });
});

test('the free tier gets each kind up to its limit', () => {
    expect(countBy(buildDashboard().tiles, 'kind')).toMatchObject({
        camera: 2,
        thermostat: 2,
        light: 4,
        sensor: 4,
        scene: 2,
    });
});

test('a saved RTSP camera counts against the camera limit', () => {
    const cameras = [{ id: 'drive', createdAt: new Date(0).toISOString() }];

    const { tiles } = buildDashboard({ cameras });

    expect(countBy(tiles, 'kind').camera).toBe(2);
    expect(findLockedTileIds({ tiles, cameras, isPremium: false }).size).toBe(0);
});

test('a group replaces the lights in it', () => {
    const accessoryIds = buildDashboard({ isPremium: true }).tiles.flatMap((tile) => tile.accessoryIds);

    expect(accessoryIds).toContain('living-lights');
    expect(accessoryIds).not.toContain('living-ceiling');
});

test.each(['living', 'bedroom', 'office'])('the tiles of the room "%s" share a page', (idPrefix) => {
    const isInRoom = ({ kind, accessoryIds }) => kind !== 'security' && accessoryIds[0]?.startsWith(idPrefix);

    const { layout } = buildDashboard({ isPremium: true });

    expect(layout.pages.filter(({ tiles }) => tiles.some(isInRoom))).toHaveLength(1);
});

test('without a home the dashboard has a clock, the weather and a calendar', () => {
    expect(buildDashboard({ devices: [] }).tiles.map(({ kind }) => kind)).toEqual(['clock', 'weather', 'calendar']);
});
