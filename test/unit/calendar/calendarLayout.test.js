import dayjs from 'dayjs';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import { arrangeEvents } from '../../../features/calendar/utils/arrangeEvents';
import { getCalendarLayout } from '../../../features/calendar/utils/calendarLayout';
import { listDays } from '../../../features/calendar/utils/schedule';
import { contentBoxArbitrary, listMisplacedFrames } from '../../support/tileFrames';

const WEEK_START = dayjs('2027-01-04');
const METRICS = { barHeight: 20, chipHeight: 36, overflowHeight: 15 };

function createEvent({ startHour, hourCount }) {
    const start = WEEK_START.add(startHour, 'hour');
    return { startTime: start.valueOf(), endTime: start.add(hourCount, 'hour').valueOf(), isAllDay: false };
}

const listWeekDays = (events) =>
    listDays(sortBy(events, 'startTime'), { firstDay: WEEK_START, dayCount: 7, todayTime: 0 });

/** Calls `checkColumn({ day, column, dayBars, height })` for each column of arbitrary weeks. */
function assertForEachColumn(checkColumn) {
    const eventArbitrary = fc
        .record({ startHour: fc.integer({ min: -48, max: 170 }), hourCount: fc.constantFrom(0, 1, 2, 8, 24, 70) })
        .map(createEvent);
    fc.assert(
        fc.property(
            fc.array(eventArbitrary, { maxLength: 60, size: 'max' }),
            fc.integer({ min: 60, max: 400 }),
            (events, height) => {
                const days = listWeekDays(events);
                const { bars, columns } = arrangeEvents(days, { height, ...METRICS });
                columns.forEach((column, index) => {
                    const dayBars = bars.filter((bar) => bar.firstIndex <= index && index <= bar.lastIndex);
                    checkColumn({ day: days[index], column, dayBars, height });
                });
            },
        ),
    );
}

test('sections stay inside the tile and apart', () => {
    fc.assert(
        fc.property(contentBoxArbitrary, fc.constantFrom(3, 7), fc.nat(8), (box, dayCount, countdownCount) => {
            expect(listMisplacedFrames(getCalendarLayout({ ...box, dayCount, countdownCount }), box)).toEqual([]);
        }),
    );
});

test('each event of a day is shown or counted as hidden', () => {
    assertForEachColumn(({ day, column, dayBars }) => {
        const shownEvents = [...dayBars.map((bar) => bar.event), ...column.chipEvents];
        expect(day.events.filter((event) => !shownEvents.includes(event))).toHaveLength(column.hiddenCount);
    });
});

test('two bars never share a lane on one day', () => {
    assertForEachColumn(({ dayBars }) => {
        expect(new Set(dayBars.map((bar) => bar.lane)).size).toBe(dayBars.length);
    });
});

test('a column never overflows', () => {
    assertForEachColumn(({ column: { laneCount, chipEvents, hiddenCount }, height }) => {
        const overflowHeight = hiddenCount > 0 ? METRICS.overflowHeight : 0;
        expect(
            laneCount * METRICS.barHeight + chipEvents.length * METRICS.chipHeight + overflowHeight,
        ).toBeLessThanOrEqual(height);
    });
});

test('a crowded day shows its next event', () => {
    const events = [8, 9, 10, 11, 12, 13].map((startHour) => createEvent({ startHour, hourCount: 1 }));
    const { columns } = arrangeEvents(listWeekDays(events), { nextEvent: events[3], height: 100, ...METRICS });
    expect(columns[0].chipEvents).toEqual([events[3], events[4]]);
});
