import { colord } from 'colord';
import fc from 'fast-check';

import { DEFAULT_ACCENT } from '../../../constants/colors';
import { buildHome, buildSimpleAccessory } from '../../../dev/standIns/home/rawHomeBuilders';
import definition from '../../../features/lights/definition';
import { setBrightness, setColor, setWhiteTemperature, toggleLight } from '../../../features/lights/lightActions';
import { getFillColor, getLampColor, getWhiteColor } from '../../../features/lights/utils/lampColor';
import { getSnapshot } from '../../../stores/deviceStore';
import { createTheme } from '../../../utils/theme';
import { buildDevice, buildSnapshot } from '../../support/homeFixtures';
import { startTestHome } from '../../support/startTestHome';

describe('a group', () => {
    const buildLamp = (on, brightness, status) => buildSnapshot('lightbulb', { on, brightness }, { status });

    test.each([
        ['On, 60%', [buildLamp(true, 60), buildLamp(true, 60)]],
        ['On, 60%, 1 of 2 on', [buildLamp(true, 60), buildLamp(false, 100)]],
        ['On, 50%, Mixed brightness', [buildLamp(true, 20), buildLamp(true, 80)]],
        ['Off, 1 not responding', [buildLamp(false, 20), buildLamp(true, 80, 'unreachable')]],
        ['Unknown', [buildLamp(false, 20), buildLamp(undefined, 80)]],
    ])('reads "%s"', (expected, members) => {
        expect(definition.describeState(members)).toBe(expected);
    });

    test('without a lamp, switch or outlet is not a light', () => {
        const group = buildDevice('group', {}, { memberIds: ['lock-1'], memberTypes: ['lock'] });
        expect(definition.acceptsDevice(group)).toBe(false);
    });
});

test('text on a lit card has a contrast of 4.5 over every lamp colour', () => {
    const { text } = createTheme({ scheme: 'light', accent: DEFAULT_ACCENT });
    fc.assert(
        fc.property(fc.integer({ min: 0, max: 360 }), fc.integer({ min: 20, max: 100 }), (hue, saturation) => {
            const fillColor = getFillColor(getLampColor(buildSnapshot('lightbulb', { hue, saturation })));
            expect(colord(fillColor).contrast(text)).toBeGreaterThanOrEqual(4.5);
        }),
        { examples: [[240, 100]] },
    );
});

describe('writes', () => {
    let testHome;

    beforeEach(async () => {
        jest.useFakeTimers();
        const accessories = [
            buildSimpleAccessory('strip', 'lightbulb', 'Strip', 'Den', {
                on: true,
                brightness: { value: 50, minStep: 10 },
                hue: { value: 200, maxValue: 359 },
                saturation: 90,
                colorTemperature: 250,
            }),
            buildSimpleAccessory('dark-lamp', 'lightbulb', 'Lamp', 'Den', { on: false, brightness: 0 }),
            buildSimpleAccessory('dimmer', 'lightbulb', 'Dimmer', 'Den', {
                on: true,
                brightness: { value: 40, minValue: 5 },
            }),
            buildSimpleAccessory('outlet', 'outlet', 'Outlet', 'Den', { on: false }),
            buildSimpleAccessory('lock', 'lock', 'Lock', 'Den', { currentLockState: 1, targetLockState: 1 }),
        ];
        const groups = [{ id: 'group', name: 'Den', serviceIds: ['strip', 'outlet', 'lock'] }];
        testHome = await startTestHome({ homes: [buildHome({ accessories, groups })] });
    });

    afterEach(() => {
        testHome.stop();
        jest.useRealTimers();
    });

    async function listWrites() {
        await jest.advanceTimersByTimeAsync(0);
        return testHome.controls
            .getWrites()
            .map(({ deviceId, characteristic, value }) => `${deviceId}.${characteristic}=${value}`);
    }

    test('a lamp at brightness 0 is switched on at full brightness', async () => {
        toggleLight('dark-lamp');
        expect(await listWrites()).toEqual(['dark-lamp.on=true', 'dark-lamp.brightness=100']);
    });

    test('dimming a lamp that is off switches it on', async () => {
        setBrightness('dark-lamp', 30);
        expect(await listWrites()).toEqual(['dark-lamp.on=true', 'dark-lamp.brightness=30']);
    });

    test("a brightness is snapped to the lamp's step", async () => {
        setBrightness('strip', 37);
        expect(await listWrites()).toEqual(['strip.brightness=40']);
    });

    test('a brightness that snaps to 0 switches the lamp off', async () => {
        setBrightness('strip', 4);
        expect(await listWrites()).toEqual(['strip.brightness=0', 'strip.on=false']);
    });

    test('a lamp whose minimum is above 0 is only switched off', async () => {
        setBrightness('dimmer', 0);
        expect(await listWrites()).toEqual(['dimmer.on=false']);
    });

    test("a hue is clamped to the lamp's range", async () => {
        setColor('strip', 360, 100);
        expect(await listWrites()).toEqual(['strip.hue=359', 'strip.saturation=100']);
    });

    test('a group with one member on switches all of its lights off', async () => {
        toggleLight('group');
        expect(await listWrites()).toEqual(['strip.on=false', 'outlet.on=false']);
    });

    test('dimming a group leaves its outlet as it is', async () => {
        setBrightness('group', 80);
        expect(await listWrites()).toEqual(['strip.brightness=80']);
    });

    test('a lamp that still reports its hue is drawn in the white that was chosen', () => {
        setWhiteTemperature('strip', 400);
        expect(getLampColor(getSnapshot('strip'))).toBe(getWhiteColor(400));
    });
});
