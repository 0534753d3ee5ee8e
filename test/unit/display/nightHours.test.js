import fc from 'fast-check';

import { DEFAULT_NIGHT_HOURS, getClockOffset, isNightTime } from '../../../features/display/utils/nightHours';

const createTime = (hour, minute) => new Date(2027, 0, 8, hour, minute).getTime();
const minuteOfDay = fc.integer({ min: 0, max: 1439 });

test.each([
    [21, 59, false],
    [22, 0, true],
    [0, 0, true],
    [6, 59, true],
    [7, 0, false],
])('night hours from 22:00 to 07:00 at %i:%i give %s', (hour, minute, expected) => {
    expect(isNightTime(DEFAULT_NIGHT_HOURS, createTime(hour, minute))).toBe(expected);
});

test('it is never night without night hours', () => {
    expect(isNightTime(null, createTime(3, 0))).toBe(false);
});

test('swapping the start and the end gives the rest of the day', () => {
    fc.assert(
        fc.property(minuteOfDay, minuteOfDay, minuteOfDay, (startMinute, endMinute, minute) => {
            fc.pre(startMinute !== endMinute);
            const time = createTime(0, minute);
            const swappedHours = { startMinute: endMinute, endMinute: startMinute };
            expect(isNightTime(swappedHours, time)).toBe(!isNightTime({ startMinute, endMinute }, time));
        }),
    );
});

test('the clock moves a short distance every minute', () => {
    fc.assert(
        fc.property(fc.nat({ max: 40_000_000 }), (minute) => {
            const [offset, nextOffset] = [minute, minute + 1].map((value) => getClockOffset(value * 60_000));
            const distance = Math.hypot(nextOffset.x - offset.x, nextOffset.y - offset.y);
            expect(distance).toBeGreaterThan(0);
            expect(distance).toBeLessThan(0.2);
        }),
    );
});
