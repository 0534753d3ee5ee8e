import { callStandIn, expect, openApp, readStoredConfig, test } from '../support/app';
import {
    createClock,
    createLight,
    getCurrentPageDot,
    getTile,
    readStoredTiles,
    enterEditMode,
} from '../support/dashboard';
import { getButton } from '../support/panel';
import { dragTouch } from '../support/touch';

const TWO_PAGES = [[createClock('first')], [createClock('second')]];
const FIVE_LIGHTS = ['hall-light', 'porch-light', 'coffee-outlet', 'bedroom-lamp', 'kitchen-pendant'].map((id, x) =>
    createLight(id, { x }),
);

const getLayoutSwitch = (page) => page.getByRole('switch', { name: /^Separate iPad and iPhone layouts/ });
const readFormFactors = async (page) => (await readStoredConfig(page)).layouts.map((layout) => layout.formFactor);

test('acceptance check 1: a home with no tiles shows "Add your first tile"', async ({ page }) => {
    await openApp(page);

    await expect(getButton(page, 'Add your first tile')).toBeVisible();
});

test('a swipe shows the next page', async ({ page }) => {
    await openApp(page, { pages: TWO_PAGES });

    await dragTouch(page, { x: 900, y: 400 }, { x: 300, y: 400 });

    await expect(getCurrentPageDot(page)).toHaveAccessibleName('Page 2 of 2');
    await expect(getTile(page, 'second')).toBeInViewport();
});

test('a mouse drag shows the next page', async ({ page }) => {
    await openApp(page, { pages: TWO_PAGES });

    await page.mouse.move(900, 400);
    await page.mouse.down();
    await page.mouse.move(300, 400, { steps: 10 });
    await page.mouse.up();

    await expect(getTile(page, 'second')).toBeInViewport();
});

test('only the neighbours of the current page are mounted', async ({ page }) => {
    await openApp(page, { pages: [...TWO_PAGES, [createClock('third')]] });

    await page.getByRole('tab', { name: 'Page 3 of 3' }).tap();

    await expect(getTile(page, 'second')).toBeAttached();
    await expect(getTile(page, 'first')).not.toBeAttached();
});

test('"Build from my home" makes a dashboard within the free limits', async ({ page }) => {
    await openApp(page);

    await getButton(page, 'Build from my home').tap();

    await expect(page.getByText('All closed')).toBeVisible();
    const countLights = async () =>
        Object.values(await readStoredTiles(page)).filter(({ kind }) => kind === 'light').length;
    await expect.poll(countLights).toBe(4);
});

test('a lapse while running greys the newest tile and deletes nothing', async ({ page }) => {
    await openApp(page, { tiles: FIVE_LIGHTS, isPremium: true });
    await expect(getTile(page, 'kitchen-pendant')).toContainText('80%');

    await callStandIn(page, 'billing', 'lapseSubscription');

    await expect(getButton(page, 'Pendant, Premium required')).toBeVisible();
    await expect(page.getByText('Premium required')).toHaveCount(1);
    expect(Object.keys(await readStoredTiles(page))).toHaveLength(5);
});

test('a tap on a greyed tile opens the Paywall, and a renewal restores the tile', async ({ page }) => {
    await openApp(page, { tiles: FIVE_LIGHTS, isPremium: true });
    await callStandIn(page, 'billing', 'lapseSubscription');

    await getButton(page, 'Pendant, Premium required').tap();
    await getButton(page, 'Subscribe').tap();

    await expect(getTile(page, 'kitchen-pendant')).toContainText('80%');
});

test('Relink points a "Not found" tile at another device', async ({ page }) => {
    await openApp(page, { tiles: [createLight('removed-lamp')] });

    await page.getByRole('button', { name: /Not found/ }).tap();
    await getButton(page, 'Pendant, Kitchen').tap();

    await expect(getTile(page, 'removed-lamp')).toContainText('80%');
});

test('an Edit mode that nobody uses ends by itself', async ({ page }) => {
    await page.clock.install();
    await openApp(page, { pages: TWO_PAGES });
    await enterEditMode(page);

    await page.clock.fastForward(61_000);

    await expect(getButton(page, 'Settings')).toBeVisible();
});

test('separate layouts start after the Paywall', async ({ page }) => {
    await openApp(page, { pages: TWO_PAGES, path: '/settings/appearance' });

    await getLayoutSwitch(page).tap();
    await getButton(page, 'Start free trial').tap();

    await expect.poll(() => readFormFactors(page)).toEqual(['tablet', 'phone']);
});

test('going back to one layout asks first', async ({ page }) => {
    await openApp(page, { pages: TWO_PAGES, path: '/settings/appearance', isPremium: true });
    await getLayoutSwitch(page).tap();
    await expect(getLayoutSwitch(page)).toBeChecked();

    await getLayoutSwitch(page).tap();
    await getButton(page.getByRole('alertdialog'), 'Delete iPhone layout').tap();

    await expect.poll(() => readFormFactors(page)).toEqual(['shared']);
});
