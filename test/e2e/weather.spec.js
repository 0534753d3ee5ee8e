import { callStandIn, expect, openApp, readStoredConfig, test } from '../support/app';

const TILES = [{ kind: 'weather' }];
const SETTINGS = { weatherLat: 52.52, weatherLon: 13.4, dimAfterSec: 0 };

const getWeatherTile = (page) => page.getByRole('button', { name: /^Weather,/ });

async function openPlaceSheet(page, query) {
    await openApp(page, { tiles: TILES, query });
    await getWeatherTile(page).click();
}

async function reloadOffline(page, time) {
    await page.waitForFunction(() => localStorage.getItem('sconce.weather'));
    await callStandIn(page, 'weather', 'setFailure', 'offline');
    await page.clock.setFixedTime(time);
    await page.goto('/?weather=offline');
}

test.beforeEach(({ page }) => page.clock.setFixedTime('2027-01-08T09:15:00+01:00'));

test('acceptance check 10: offline after a reload, the cached forecast shows with its update time', async ({
    page,
}) => {
    await openApp(page, { tiles: TILES, settings: SETTINGS });
    const rangeText = await getWeatherTile(page).getByText(/^H /).textContent();
    await reloadOffline(page, '2027-01-08T13:00:00+01:00');
    await expect(getWeatherTile(page)).toContainText('Updated 9:15 AM');
    await expect(getWeatherTile(page)).toContainText(rangeText);
    await expect.poll(() => callStandIn(page, 'weather', 'listRequests')).toHaveLength(1);
});

test('the smallest tile also shows the update time while offline', async ({ page }) => {
    await openApp(page, { tiles: [{ kind: 'weather', w: 1, h: 1 }], settings: SETTINGS });
    await reloadOffline(page, '2027-01-08T13:00:00+01:00');
    await expect(getWeatherTile(page)).toContainText('Updated 9:15 AM');
});

test('a forecast from an earlier day also shows its date', async ({ page }) => {
    await openApp(page, { tiles: TILES, settings: SETTINGS });
    await reloadOffline(page, '2027-01-11T13:00:00+01:00');
    await expect(getWeatherTile(page)).toContainText('Updated 9:15 AM, Jan 8');
});

test('offline without a cache, the weather is unavailable until a retry succeeds', async ({ page }) => {
    await openApp(page, { tiles: TILES, settings: SETTINGS, query: { weather: 'offline' } });
    await expect(getWeatherTile(page)).toContainText('Weather unavailable');
    await callStandIn(page, 'weather', 'setFailure', null);
    await getWeatherTile(page).click();
    await expect(getWeatherTile(page)).toContainText('MET Norway');
});

test('nothing is requested while no place is set', async ({ page }) => {
    await openApp(page, { tiles: TILES });
    await expect(getWeatherTile(page)).toContainText('No place set');
    expect(await callStandIn(page, 'weather', 'listRequests')).toEqual([]);
});

test('a pasted pair of coordinates becomes the place of the forecast', async ({ page }) => {
    await openPlaceSheet(page);
    await page.getByLabel('Latitude').fill('33.8688° S, 151.2093° E');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(getWeatherTile(page)).toContainText('Updated');
    const [request] = await callStandIn(page, 'weather', 'listRequests');
    expect(request.url).toMatch(/\?lat=-33\.87&lon=151\.21$/);
});

test('an invalid coordinate gets an error and stays in its field', async ({ page }) => {
    await openPlaceSheet(page);
    await page.getByLabel('Latitude').fill('152,52');
    await page.getByLabel('Longitude').fill('13,40');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('alert')).toHaveText('A latitude is between -90 and 90.');
    await expect(page.getByLabel('Latitude')).toHaveValue('152,52');
});

test('"Use my location" stores a rounded position', async ({ page }) => {
    await openPlaceSheet(page);
    await page.getByRole('button', { name: 'Use my location' }).click();
    await expect
        .poll(() => readStoredConfig(page))
        .toMatchObject({ settings: { weatherLat: 47.38, weatherLon: 8.54 } });
});

test('denied location access offers the system settings', async ({ page }) => {
    await openPlaceSheet(page, { location: 'denied' });
    await page.getByRole('button', { name: 'Use my location' }).click();
    await page.getByRole('button', { name: 'Open Settings' }).click();
    expect(await callStandIn(page, 'systemSettings', 'getOpenCount')).toBe(1);
});

test('the panel shows the hours of the selected day', async ({ page }) => {
    await openApp(page, { tiles: TILES, settings: SETTINGS });
    await getWeatherTile(page).click();
    const panel = page.getByRole('dialog', { name: 'Weather' });
    await expect(panel.getByRole('img').first()).toHaveAccessibleName(/^9\sAM/);
    await panel.getByRole('radio', { name: /^Sunday/ }).click();
    await expect(panel.getByRole('img').first()).toHaveAccessibleName(/^12\sAM/);
});
