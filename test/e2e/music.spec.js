import { callStandIn, expect, openApp, test } from '../support/app';
import { getButton } from '../support/panel';

const getTileButton = (page) => page.getByRole('button', { name: /^Music,/ });
const listCommands = (page) => callStandIn(page, 'music', 'listCommands');
const openMusic = (page, query) => openApp(page, { isPremium: true, tiles: [{ kind: 'music' }], query });

async function openPlayingMusic(page) {
    await openMusic(page);
    await expect(getTileButton(page)).toHaveAccessibleName('Music, Not playing');
    await callStandIn(page, 'music', 'playElsewhere', 'dinner-jazz');
}

async function openPanel(page) {
    await getTileButton(page).click({ position: { x: 60, y: 100 } });
    return page.getByRole('dialog', { name: 'Music' });
}

test('each control of the tile reaches the player', async ({ page }) => {
    await openPlayingMusic(page);
    for (const name of ['Pause', 'Play', 'Next track', 'Previous track', 'AirPlay']) {
        await getButton(page, name).click();
    }
    expect(await listCommands(page)).toEqual(['pause', 'play', 'skipToNext', 'skipToPrevious', 'openOutputPicker']);
    await expect(page.getByRole('dialog')).toHaveCount(0);
});

for (const [section, title, itemId] of [
    ['Playlists', 'Homework Focus', 'homework-focus'],
    ['Recently played', 'Evening Piano', 'evening-piano'],
    ['For you', 'Ocean Sounds', 'ocean-sounds'],
]) {
    test(`an item of "${section}" plays`, async ({ page }) => {
        await openMusic(page);
        const panel = await openPanel(page);
        await panel.getByRole('radio', { name: section }).click();
        await getButton(panel, `Play ${title}`).click();
        await expect(getButton(panel, 'Pause')).toBeVisible();
        expect(await listCommands(page)).toEqual([`playItem ${itemId}`]);
    });
}

test('the tile follows changes made elsewhere', async ({ page }) => {
    await openPlayingMusic(page);
    await expect(getTileButton(page)).toHaveAccessibleName('Music, Playing, First Light, Dinner Jazz');
    await callStandIn(page, 'music', 'pauseElsewhere');
    await expect(getTileButton(page)).toHaveAccessibleName('Music, Paused, First Light, Dinner Jazz');
});

test('a refused command is reported and changes nothing', async ({ page }) => {
    await openPlayingMusic(page);
    await callStandIn(page, 'music', 'setFailure', 'refuse');
    await getButton(page, 'Pause').click();
    await expect(page.getByRole('alert')).toHaveText("That didn't work");
    await expect(getButton(page, 'Pause')).toBeVisible();
});

test('the end of the subscription replaces the player', async ({ page }) => {
    await openPlayingMusic(page);
    await callStandIn(page, 'music', 'setSubscription', false);
    await expect(page.getByText('Music subscription needed')).toBeVisible();
    await expect(getButton(page, 'Pause')).toHaveCount(0);
});

test('a tap asks for access that was never requested', async ({ page }) => {
    await openMusic(page, { music: 'notDetermined' });
    await page.getByRole('button', { name: /Apple Music access needed/ }).click();
    await expect(page.getByText('Choose music')).toBeVisible();
});

test('denied access offers the system settings', async ({ page }) => {
    await openMusic(page, { music: 'denied' });
    await page.getByRole('button', { name: /Apple Music access is off/ }).click();
    await expect.poll(() => callStandIn(page, 'systemSettings', 'getOpenCount')).toBe(1);
});

test('a list that failed to load can be retried', async ({ page }) => {
    await openPlayingMusic(page);
    await callStandIn(page, 'music', 'setFailure', 'offline');
    const panel = await openPanel(page);
    await expect(panel.getByRole('alert')).toHaveText("Apple Music can't be reached.");
    await callStandIn(page, 'music', 'setFailure', null);
    await getButton(panel, 'Retry').click();
    await expect(getButton(panel, 'Play Bedtime')).toBeVisible();
});
