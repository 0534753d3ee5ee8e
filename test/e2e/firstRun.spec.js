import { callStandIn, expect, openApp, readStoredConfig, test } from '../support/app';
import { getButton } from '../support/panel';

const LATER_STEPS = ['Find your cameras', 'See the week ahead', 'Wake as you walk up'];
const PERMISSION_STEPS = ['Connect your home', ...LATER_STEPS];

const getHeading = (page, name) => page.getByRole('heading', { name });

async function startFirstRun(page, query) {
    await openApp(page, { scenario: 'fresh', query });
    await getButton(page, 'Get started').tap();
}

async function answerSteps(page, titles, buttonName = 'Continue') {
    for (const title of titles) {
        await expect(getHeading(page, title)).toBeVisible();
        await getButton(page, buttonName).tap();
    }
}

test('a new install reaches a dashboard of the home in six taps', async ({ page }) => {
    await startFirstRun(page);
    await answerSteps(page, PERMISSION_STEPS);
    await getButton(page, 'Build from my home').tap();

    await expect(page.getByLabel(/^Front Door, Locked/)).toBeAttached();
});

test('home access is explained before the system asks', async ({ page }) => {
    await startFirstRun(page);
    await expect(getHeading(page, 'Connect your home')).toBeVisible();
    expect(await callStandIn(page, 'home', 'hasRequestedAccess')).toBe(false);

    await getButton(page, 'Continue').tap();
    await expect.poll(() => callStandIn(page, 'home', 'hasRequestedAccess')).toBe(true);
});

test('with each permission refused, first run explains the effect and still ends in a dashboard', async ({ page }) => {
    await startFirstRun(page, { home: 'denied', localNetwork: 'denied', calendar: 'denied', camera: 'denied' });
    for (const title of PERMISSION_STEPS) {
        await answerSteps(page, [title]);
        await expect(page.getByRole('alert')).toContainText('later in Settings');
        await getButton(page, 'Continue').tap();
    }
    await getButton(page, 'Build from my home').tap();

    await expect(page.getByTestId(/^tile-/).first()).toBeVisible();
});

test('with no home only camera, weather, calendar and clock tiles are offered', async ({ page }) => {
    await startFirstRun(page, { home: 'none' });
    await answerSteps(page, ['Connect your home', 'No home yet', ...LATER_STEPS]);
    await getButton(page, 'Add your first tile').tap();

    await expect(page.getByLabel('Categories').getByRole('tab')).toHaveText([/Camera/, /Weather/, /Calendar/, /Clock/]);
});

test('with several homes the owner chooses one', async ({ page }) => {
    await startFirstRun(page, { home: 'several' });
    await answerSteps(page, ['Connect your home']);
    await page.getByRole('radio', { name: 'Lake Cabin' }).tap();
    await answerSteps(page, ['Choose a home', ...LATER_STEPS]);

    await expect(getHeading(page, 'Lake Cabin')).toBeVisible();
});

test('skipped permissions can be granted in Settings', async ({ page }) => {
    await startFirstRun(page);
    await answerSteps(page, PERMISSION_STEPS, 'Not now');
    await getButton(page, 'Settings').tap();
    await page.getByRole('tab', { name: 'Permissions' }).tap();
    for (const name of ['Apple Home', 'Local network', 'Calendars', 'Front camera']) {
        await page.getByRole('button', { name }).tap();
    }

    await expect(page.getByText('Allowed', { exact: true })).toHaveCount(4);
});

test('first run is not shown again after a restart', async ({ page }) => {
    await startFirstRun(page);
    await answerSteps(page, PERMISSION_STEPS, 'Not now');
    await getButton(page, 'Add your first tile').waitFor();
    await page.reload();

    await expect(getButton(page, 'Add your first tile')).toBeVisible();
});

for (const [locale, tempUnit] of Object.entries({ 'en-US': 'F', 'en-GB': 'C' })) {
    test.describe(`in ${locale}`, () => {
        test.use({ locale });

        test(`first run selects °${tempUnit}`, async ({ page }) => {
            await startFirstRun(page);
            await answerSteps(page, PERMISSION_STEPS, 'Not now');

            await expect.poll(() => readStoredConfig(page)).toMatchObject({ settings: { tempUnit } });
        });
    });
}
