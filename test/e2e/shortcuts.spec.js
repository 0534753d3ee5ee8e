import { callStandIn, expect, openApp, test } from '../support/app';

const PAGES = [
    [{ kind: 'light', accessoryIds: ['coffee-outlet'], title: 'Coffee' }],
    [{ kind: 'light', accessoryIds: ['hall-light'] }],
];

const openPanel = (page, options) => openApp(page, { isPremium: true, pages: PAGES, ...options });
const runIntent = (page, ...args) => callStandIn(page, 'shortcuts', 'runIntent', ...args);
const readBrightness = (page) => callStandIn(page, 'display', 'getBrightness');

const SHORTCUTS = [
    ['showPage', '2', (page) => expect(page.getByText('Hall Light')).toBeInViewport()],
    ['showCamera', 'garden ', (page) => expect(page).toHaveURL(/\/camera\/garden-camera/)],
    ['runScene', 'Good Morning', (page) => expect(page.getByLabel(/^Coffee, On/)).toBeVisible()],
    ['dimPanel', '', (page) => expect.poll(() => readBrightness(page)).toBe(0.1)],
];

for (const [action, argument, expectEffect] of SHORTCUTS) {
    test(`${action} acts with Premium`, async ({ page }) => {
        await openPanel(page);
        await expect(page.getByLabel(/^Coffee, Off/)).toBeVisible();
        expect(await runIntent(page, action, argument)).toBeNull();
        await expectEffect(page);
    });

    test(`${action} acts when it launches the app`, async ({ page }) => {
        await openPanel(page, { query: { shortcut: action, shortcutArgument: argument } });
        await expectEffect(page);
    });
}

test('wakePanel acts with Premium', async ({ page }) => {
    await openPanel(page, { query: { shortcut: 'dimPanel' } });
    await expect.poll(() => readBrightness(page)).toBe(0.1);
    expect(await runIntent(page, 'wakePanel')).toBeNull();
    await expect.poll(() => readBrightness(page)).toBeGreaterThan(0.1);
});

test('without Premium, each shortcut says why it does not act', async ({ page }) => {
    await openPanel(page, { isPremium: false });
    for (const [action, argument] of [['wakePanel'], ...SHORTCUTS]) {
        expect(await runIntent(page, action, argument)).toMatch(/^Shortcuts need Sconce Premium/);
    }
    await expect(page.getByText(/^Shortcuts need Sconce Premium/)).toBeVisible();
    await expect(page.getByLabel(/^Coffee, Off/)).toBeInViewport();
});

test('a missing page, camera or scene is named in the refusal', async ({ page }) => {
    await openPanel(page);
    expect(await runIntent(page, 'showPage', 3)).toBe('There is no page 3. The last page is 2.');
    expect(await runIntent(page, 'showCamera', 'Attic')).toBe('There is no camera called “Attic”.');
    expect(await runIntent(page, 'runScene', 'Party')).toBe('There is no scene called “Party”.');
});

test('showPage leaves a full-screen camera', async ({ page }) => {
    await openPanel(page, { query: { shortcut: 'showCamera', shortcutArgument: 'Garden' } });
    await expect(page).toHaveURL(/\/camera\//);
    await runIntent(page, 'showPage', 2);
    await expect(page).not.toHaveURL(/\/camera\//);
    await expect(page.getByText('Hall Light')).toBeInViewport();
});

test('showCamera replaces a camera that is already shown', async ({ page }) => {
    await openPanel(page, { path: '/camera/front-door-camera' });
    expect(await runIntent(page, 'showCamera', 'Garden')).toBeNull();
    await expect(page).toHaveURL(/\/camera\/garden-camera/);
});

test("Shortcuts is offered the home's cameras and scenes", async ({ page }) => {
    await openPanel(page);
    await expect
        .poll(() => callStandIn(page, 'shortcuts', 'getOptions'))
        .toEqual({
            cameras: ['Doorbell', 'Garden'],
            scenes: expect.arrayContaining(['Evening', 'Good Night']),
        });
});

test("showPage closes a tile's sheet that was left open", async ({ page }) => {
    await openPanel(page, { pages: [[{ kind: 'lock', accessoryIds: ['back-door-lock'] }], PAGES[1]] });
    await page.getByRole('button', { name: 'Back Door, Locked' }).tap();
    await expect(page.getByRole('dialog')).toBeVisible();
    expect(await runIntent(page, 'showPage', '2')).toBeNull();
    await expect(page.getByRole('dialog')).toBeHidden();
});
