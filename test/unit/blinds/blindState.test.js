import fc from 'fast-check';

import { stopBlind } from '../../../features/blinds/blindActions';
import {
    convertFromPercent,
    describeBlind,
    findAdjacentPercent,
    readBlind,
} from '../../../features/blinds/utils/blindState';
import { buildSnapshot } from '../../support/homeFixtures';
import { startTestHome } from '../../support/startTestHome';

function readCovering(values, config = {}, requestedAxes = {}) {
    return readBlind(buildSnapshot('windowCovering', values), config, requestedAxes);
}

function readTilt(degrees, range, isTiltInverted = false) {
    const snapshot = buildSnapshot('slats', { currentTilt: degrees }, { characteristics: { targetTilt: range } });
    return readBlind(snapshot, { isTiltInverted }).tilt;
}

describe('position', () => {
    test.each([
        ['Closed', { currentPosition: 0 }],
        ['Open', { currentPosition: 100 }],
        ['37% open', { currentPosition: 37 }],
        ['Opening, 80% open', { currentPosition: 20, targetPosition: 80, positionState: 1 }],
        [
            'Obstructed, 20% open',
            { currentPosition: 20, targetPosition: 0, positionState: 0, obstructionDetected: true },
        ],
        ['Jammed, Open, Tilt 50%', { currentPosition: 100, currentTilt: 0, slatState: 1 }],
        ['Unknown', { currentPosition: undefined, targetPosition: 0 }],
    ])('reads "%s" for %j', (expected, values) => {
        expect(describeBlind(readCovering(values))).toBe(expected);
    });

    test('a blind at its target is still although it reports closing', () => {
        expect(readCovering({ currentPosition: 40, targetPosition: 40, positionState: 0 }).condition).toBeUndefined();
    });

    test('a stale target of a stopped blind is not shown', () => {
        expect(describeBlind(readCovering({ currentPosition: 40, targetPosition: 100, positionState: 2 }))).toBe(
            '40% open',
        );
    });

    test('a target that was just set shows before the blind reports movement', () => {
        const blind = readCovering(
            { currentPosition: 40, targetPosition: 10, positionState: 2 },
            {},
            { position: true },
        );
        expect(describeBlind(blind)).toBe('Closing, 10% open');
    });

    test('inverting the position reverses the percentage and the direction', () => {
        const blind = readCovering(
            { currentPosition: 20, targetPosition: 70, positionState: 1 },
            { isPositionInverted: true },
        );
        expect(describeBlind(blind)).toBe('Closing, 30% open');
    });
});

describe('tilt', () => {
    const rangeArbitrary = fc.record({
        min: fc.integer({ min: -90, max: -10 }),
        max: fc.integer({ min: 0, max: 90 }),
        step: fc.constantFrom(1, 2, 5, 10),
    });

    test('a blind without slats has none', () => {
        expect(readCovering({ currentPosition: 50 }).tilt).toBeNull();
    });

    test.each([
        [45, { min: -90, max: 90 }, false, 75],
        [-45, { min: -90, max: 0 }, false, 50],
        [-90, { min: -90, max: 0 }, true, 100],
    ])('%d° over %j, inverted %s, is %d percent', (degrees, range, isInverted, expected) => {
        expect(readTilt(degrees, range, isInverted).percent).toBe(expected);
    });

    test('0% and 100% are the two ends of any range', () => {
        fc.assert(
            fc.property(rangeArbitrary, fc.boolean(), (range, isInverted) => {
                const ends = [0, 100].map((percent) => convertFromPercent(percent, readTilt(0, range, isInverted)));
                expect(ends).toEqual(isInverted ? [range.max, range.min] : [range.min, range.max]);
            }),
        );
    });

    test('each step shows the percentage that it aimed for, from one end to the other', () => {
        fc.assert(
            fc.property(rangeArbitrary, (range) => {
                let tilt = readTilt(range.min, range);
                for (
                    let percent = findAdjacentPercent(tilt, 1);
                    percent !== null;
                    percent = findAdjacentPercent(tilt, 1)
                ) {
                    tilt = readTilt(convertFromPercent(percent, tilt), range);
                    expect(tilt.percent).toBe(percent);
                }
                expect(tilt.percent).toBe(100);
            }),
        );
    });
});

test.each([
    ['bedroom-shade', { characteristic: 'holdPosition', value: true }],
    ['office-shutter', { characteristic: 'targetPosition', value: 100 }],
])('stopping %s writes %j', async (deviceId, expected) => {
    const { controls, stop } = await startTestHome();
    await stopBlind(deviceId);
    stop();
    expect(controls.getWrites()).toEqual([{ deviceId, ...expected }]);
});
