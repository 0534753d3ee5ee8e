import { callStandIn, expect, openApp, test } from '../support/app';
import { getDayColumns } from '../support/dashboard';

const TILES = [{ kind: 'clock' }, { kind: 'weather', y: 1 }, { kind: 'calendar', x: 3, h: 3 }];
const SETTINGS = {
    weatherLat: 45,
    weatherLon: 10,
    calendarId: 'home',
    calendarReference: { title: 'Home', sourceName: 'iCloud' },
    dimAfterSec: 0,
};

/**
 * Each change is on a Sunday. `start` is 23:30 on the Saturday, `times` are the clock's hours one and four hours
 * later, and `weekStarts` are the calendar's first column on the Saturday and on the Monday.
 */
const CHANGES = [
    {
        timezoneId: 'America/Denver',
        locale: 'en-US',
        start: '2027-03-13T23:30-07:00',
        sunday: '2027-03-14',
        times: [/12:3\d\sAM/, / 4:3\d\sAM/],
        weekStarts: [/^Sun7/, /^Sun14/],
    },
    {
        timezoneId: 'America/Denver',
        locale: 'en-US',
        start: '2027-11-06T23:30-06:00',
        sunday: '2027-11-07',
        times: [/12:3\d\sAM/, / 2:3\d\sAM/],
        weekStarts: [/^Sun31/, /^Sun7/],
    },
    {
        timezoneId: 'Europe/Berlin',
        locale: 'en-DE',
        start: '2027-03-27T23:30+01:00',
        sunday: '2027-03-28',
        times: [/00:3\d,/, /04:3\d,/],
        weekStarts: [/^Mon22/, /^Mon29/],
    },
    {
        timezoneId: 'Europe/Berlin',
        locale: 'en-DE',
        start: '2027-10-30T23:30+02:00',
        sunday: '2027-10-31',
        times: [/00:3\d,/, /02:3\d,/],
        weekStarts: [/^Mon25/, /^Mon1$/],
    },
    {
        timezoneId: 'Pacific/Auckland',
        locale: 'en-NZ',
        start: '2027-04-03T23:30+13:00',
        sunday: '2027-04-04',
        times: [/12:3\d\sam/i, / 2:3\d\sam/i],
        weekStarts: [/^Mon29/, /^Mon5/],
    },
    {
        timezoneId: 'Pacific/Auckland',
        locale: 'en-NZ',
        start: '2027-09-25T23:30+12:00',
        sunday: '2027-09-26',
        times: [/12:3\d\sam/i, / 4:3\d\sam/i],
        weekStarts: [/^Mon20/, /^Mon27/],
    },
];

const getClock = (page) => page.getByRole('group', { name: /^Clock,/ });
const getCalendar = (page) => page.getByTestId('tile-tile-3');
const getFirstForecastDay = (page) =>
    page
        .getByTestId('tile-tile-2')
        .getByText(/^(Mon|Tue|Wed|Thu|Fri|Sat|Sun)$/)
        .first();

for (const { timezoneId, locale, start, sunday, times, weekStarts } of CHANGES) {
    test.describe(`${timezoneId} on ${sunday}`, () => {
        test.use({ timezoneId, locale });

        test('the tiles follow midnight and the daylight saving change without a touch', async ({ page }) => {
            await page.clock.install({ time: start });
            await openApp(page, {
                tiles: TILES,
                settings: SETTINGS,
                countdowns: [{ id: 'a', title: 'Festival', date: sunday }],
            });

            await test.step('Saturday night', async () => {
                await expect(getClock(page)).toHaveAccessibleName(/Saturday/);
                await expect(getFirstForecastDay(page)).toHaveText('Sat');
                await expect(getDayColumns(page).first()).toHaveText(weekStarts[0]);
                await expect(getCalendar(page)).toContainText('1 dayFestival');
            });

            await test.step('after midnight', async () => {
                await callStandIn(page, 'calendar', 'addEvent', {
                    calendarId: 'home',
                    title: 'Fair',
                    start: sunday,
                    dayCount: 1,
                });
                await page.clock.fastForward('01:00:00');
                await expect(getClock(page)).toHaveAccessibleName(times[0]);
                await expect(getClock(page)).toHaveAccessibleName(/Sunday/);
                await expect(getFirstForecastDay(page)).toHaveText('Sun');
                await expect(getCalendar(page)).toContainText('TodayFestival');
                await expect(page.getByRole('button', { name: /, 1 event$/ })).toHaveText([/^Sun/]);
            });

            await test.step('after the change', async () => {
                await page.clock.fastForward('03:00:00');
                await expect(getClock(page)).toHaveAccessibleName(times[1]);
            });

            await test.step('Monday', async () => {
                await page.clock.fastForward('22:00:00');
                await expect(getFirstForecastDay(page)).toHaveText('Mon');
                await expect(getDayColumns(page).first()).toHaveText(weekStarts[1]);
                await expect(page.getByRole('button', { name: /^Monday.*, 0 events$/ })).toBeVisible();
                await expect(getCalendar(page)).not.toContainText('Festival');
            });
        });
    });
}
