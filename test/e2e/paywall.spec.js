import { callStandIn, expect, test } from '../support/app';
import { getStandInCameras, openAppWithCamera } from '../support/cameras';

async function openPaywall(page, query) {
    await openAppWithCamera(page, getStandInCameras().drive, { path: '/camera/drive', query });
    await page.getByRole('button', { name: 'Time-lapse' }).tap();
    return page.getByRole('dialog', { name: 'Sconce Premium' });
}

test("the Paywall shows the trial and the offer's price", async ({ page }) => {
    const paywall = await openPaywall(page);
    await expect(paywall.getByText('One week free, then $19.99 a year')).toBeVisible();
});

test('after a purchase the owner carries on where they were', async ({ page }) => {
    const paywall = await openPaywall(page);
    await paywall.getByRole('button', { name: 'Start free trial' }).tap();
    await expect(page.getByRole('dialog', { name: 'Time-lapse' })).toBeVisible();
});

for (const [failure, expectedMessage] of [
    ['fail', /The purchase didn't go through/],
    ['cancel', /Purchase cancelled/],
]) {
    test(`a purchase that the store ends with "${failure}" is explained inline`, async ({ page }) => {
        const paywall = await openPaywall(page);
        const purchaseButton = paywall.getByRole('button', { name: 'Start free trial' });
        await purchaseButton.waitFor();
        await callStandIn(page, 'billing', 'setFailure', failure);
        await purchaseButton.tap();
        await expect(paywall.getByText(expectedMessage)).toBeVisible();
    });
}

test('an offer that failed to load can be retried', async ({ page }) => {
    const paywall = await openPaywall(page, { billingFailure: 'fail' });
    await expect(paywall.getByText(/The price couldn't be loaded/)).toBeVisible();
    await callStandIn(page, 'billing', 'setFailure', null);
    await paywall.getByRole('button', { name: 'Retry' }).tap();
    await expect(paywall.getByRole('button', { name: 'Start free trial' })).toBeVisible();
});

test('restoring without a subscription says so', async ({ page }) => {
    const paywall = await openPaywall(page);
    await paywall.getByRole('button', { name: 'Restore purchases' }).tap();
    await expect(paywall.getByText(/No active subscription/)).toBeVisible();
});
