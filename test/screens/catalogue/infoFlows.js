import { getText } from '../../../utils/i18n';
import { callStandIn } from '../../support/app';
import { closeSheet, openTileSheet, tapButton, tapRow, waitForRole, waitForText } from './steps';

export const infoFlows = {
    weather: {
        getOptions: () => ({ query: { location: 'denied' }, tiles: [{ id: 'weather', kind: 'weather' }] }),
        screens: {
            place: (page) => openTileSheet(page, 'weather'),
            async 'place-errors'(page) {
                await tapButton(page, 'weather.place.useLocation');
                await page.getByLabel(getText('weather.place.latitude.label')).fill('152');
                await tapButton(page, 'common.save');
                await waitForText(page, 'weather.place.latitude.outOfRange');
            },
            async panel(page) {
                await page.getByLabel(getText('weather.place.latitude.label')).fill('52.52');
                await page.getByLabel(getText('weather.place.longitude.label')).fill('13.4');
                await tapButton(page, 'common.save');
                await page.getByRole('dialog').waitFor({ state: 'detached' });
                await page.getByText('MET Norway').waitFor();
                await openTileSheet(page, 'weather');
            },
        },
    },
    calendar: {
        getOptions: () => ({
            tiles: [{ id: 'calendar', kind: 'calendar' }],
            settings: { calendarId: 'family', calendarReference: { title: 'Family', sourceName: 'iCloud' } },
            countdowns: [{ id: 'holidays', title: 'Holidays', date: '2027-07-01' }],
        }),
        screens: {
            async panel(page) {
                await page.getByText('Book club').first().waitFor();
                await openTileSheet(page, 'calendar');
            },
            async picker(page) {
                await page.goto('/settings/calendar');
                await page.getByRole('button', { name: 'Family' }).tap();
                await waitForText(page, 'calendar.picker.subtitle');
            },
            async countdown(page) {
                await closeSheet(page);
                await tapRow(page, 'Holidays');
                await waitForText(page, 'calendar.countdowns.delete');
            },
        },
    },
    music: {
        getOptions: () => ({ scenario: 'demo', tiles: [{ id: 'music', kind: 'music' }] }),
        screens: {
            async panel(page) {
                await page.getByLabel(getText('music.commands.skipToNext')).waitFor();
                await openTileSheet(page, 'music');
                await page.getByText('Homework Focus').waitFor();
            },
            async offline(page) {
                await callStandIn(page, 'music', 'setFailure', 'offline');
                await tapRow(page, getText('music.sections.recommendations'), 'radio');
                await waitForRole(page, 'alert');
            },
        },
    },
};
