import { callStandIn, expect, openApp, readStoredConfig, test } from '../support/app';
import { PHONE } from '../support/browser';
import { getDayColumns } from '../support/dashboard';
import { getButton } from '../support/panel';

const TILES = [{ kind: 'calendar' }];
const SETTINGS = { calendarId: 'family', calendarReference: { title: 'Family', sourceName: 'iCloud' }, dimAfterSec: 0 };
const COUNTDOWNS = [{ id: 'trip', title: 'Ski trip', date: '2027-01-20' }];

const getCalendarTile = (page) => page.getByTestId('tile-tile-1');
const openCalendar = (page, options) => openApp(page, { tiles: TILES, settings: SETTINGS, ...options });
const readCountdowns = async (page) => (await readStoredConfig(page)).countdowns;

test.beforeEach(({ page }) => page.clock.install({ time: '2027-01-08T12:00:00+01:00' }));

test('the next event moves on when it starts', async ({ page }) => {
    await openCalendar(page);
    await expect(page.getByRole('button', { name: /Next: Piano lesson, 4:00\sPM/ })).toBeVisible();
    await page.clock.fastForward('04:01:00');
    await expect(page.getByRole('button', { name: /Next: Film night, 8:00\sPM/ })).toBeVisible();
});

test('a phone shows three days from today', async ({ page }) => {
    await page.setViewportSize(PHONE);
    await openCalendar(page);
    await expect(getDayColumns(page)).toHaveText([/^Fri8/, /^Sat9/, /^Sun10/]);
});

test('an event made elsewhere appears without a touch', async ({ page }) => {
    await openCalendar(page);
    await expect(getDayColumns(page)).toHaveCount(7);
    await callStandIn(page, 'calendar', 'addEvent', { title: 'Plumber', start: '2027-01-08 14:00' });
    await page.clock.fastForward('01:00');
    await expect(getCalendarTile(page)).toContainText('Plumber');
});

test('a crowded day opens a list of all its events', async ({ page }) => {
    await openCalendar(page);
    await page.getByText(/^\+\d more$/).click();
    await expect(page.getByRole('dialog').getByText(/ – /)).toHaveCount(5);
});

test('a week of 500 events draws only those that fit', async ({ page }) => {
    await openCalendar(page, { query: { events: 500 } });
    await expect(page.getByRole('button', { name: 'Sunday, January 3, 72 events' })).toBeVisible();
    expect(await page.getByText(/^Booking/).count()).toBeLessThan(30);
});

test('denied access says so and offers the system settings', async ({ page }) => {
    await openCalendar(page, { query: { calendar: 'denied' } });
    await page.getByRole('button', { name: /Calendar access is off/ }).click();
    await page.getByRole('button', { name: 'Open Settings' }).click();
    expect(await callStandIn(page, 'systemSettings', 'getOpenCount')).toBe(1);
});

test('a deleted calendar says so and offers the others', async ({ page }) => {
    await openCalendar(page);
    await expect(getDayColumns(page)).toHaveCount(7);
    await callStandIn(page, 'calendar', 'deleteCalendar', 'family');
    await page.clock.fastForward('01:00');
    await page.getByRole('button', { name: /Calendar not found/ }).click();
    await page.getByRole('radio', { name: 'Work' }).click();
    await expect(getCalendarTile(page)).toContainText('Team meeting');
});

test('a calendar that was chosen on another device is found by its names', async ({ page }) => {
    await openCalendar(page, { settings: { ...SETTINGS, calendarId: 'id-on-another-device' } });
    await expect(getCalendarTile(page)).toContainText('Piano lesson');
});

test('a countdown is added with a date chosen by touch', async ({ page }) => {
    await openCalendar(page, { path: '/settings/calendar' });
    await page.getByRole('button', { name: 'Add countdown' }).tap();
    await page.getByLabel('Name').fill('  Moving day ');
    await page.getByRole('button', { name: 'Next month' }).tap();
    await page.getByRole('radio', { name: 'February 14, 2027' }).tap();
    await page.getByRole('button', { name: 'Save' }).tap();
    await expect(page.getByRole('button', { name: 'Moving day, February 14, 2027, 37 days' })).toBeVisible();
});

test('a countdown needs a name', async ({ page }) => {
    await openCalendar(page, { path: '/settings/calendar' });
    await page.getByRole('button', { name: 'Add countdown' }).click();
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('alert')).toHaveText('Enter a name.');
});

test('a countdown is edited', async ({ page }) => {
    await openCalendar(page, { path: '/settings/calendar', countdowns: COUNTDOWNS });
    await page.getByRole('button', { name: /^Ski trip/ }).click();
    await page.getByRole('radio', { name: 'January 22, 2027' }).click();
    await page.getByRole('button', { name: 'Save' }).click();
    await expect.poll(() => readCountdowns(page)).toEqual([{ id: 'trip', title: 'Ski trip', date: '2027-01-22' }]);
});

test('a countdown is deleted after a confirmation', async ({ page }) => {
    await openCalendar(page, { path: '/settings/calendar', countdowns: COUNTDOWNS });
    await page.getByRole('button', { name: /^Ski trip/ }).click();
    await page.getByRole('button', { name: 'Delete countdown' }).click();
    await getButton(page, 'Delete').click();
    await expect.poll(() => readCountdowns(page)).toEqual([]);
});
