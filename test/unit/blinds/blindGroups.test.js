import definition from '../../../features/blinds/definition';
import { listBlindMemberIds, readBlinds } from '../../../features/blinds/utils/blindGroups';
import { findAdjacentPercent } from '../../../features/blinds/utils/blindState';
import { buildSnapshot } from '../../support/homeFixtures';

const buildCovering = (currentPosition, values, options) =>
    buildSnapshot('windowCovering', { currentPosition, ...values }, options);

test.each([
    ['Closed', buildCovering(0)],
    ['1% open', buildCovering(2)],
    ['0%–80% open', buildCovering(80)],
    ['Unknown', buildCovering(undefined)],
    ['1 not responding, Closed', buildCovering(80, {}, { status: 'unreachable' })],
    ['Obstructed, 0%–30% open', buildCovering(30, { obstructionDetected: true })],
    ['Closed, Tilt 50%', buildCovering(0, { currentTilt: 0 })],
])('a group with a closed blind and one other reads "%s"', (expected, otherMember) => {
    expect(definition.describeState([buildCovering(0), otherMember], { config: {} })).toBe(expected);
});

test('a group moves by the step of its coarsest member', () => {
    const coarseMember = buildCovering(50, {}, { characteristics: { targetPosition: { step: 10 } } });
    const { position } = readBlinds([buildCovering(50), coarseMember], {});

    expect(findAdjacentPercent(position, 1)).toBe(60);
});

test('doors and windows, which need the PIN to open, are not moved with a group', () => {
    const group = { memberIds: ['door', 'shade', 'window'], memberTypes: ['door', 'windowCovering', 'window'] };

    expect(listBlindMemberIds(group)).toEqual(['shade']);
});
