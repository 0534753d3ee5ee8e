import { randomUUID } from 'node:crypto';

import { test as baseTest, expect } from '@playwright/test';

import { buildConfig } from './configFixtures';

export { expect };

/** Playwright's `test`, which also fails on any uncaught error or missing translation in the page. */
export const test = baseTest.extend({
    page: async ({ page }, runTest) => {
        const errors = [];
        page.on('pageerror', (error) => errors.push(error.stack));
        await runTest(page);
        expect(errors).toEqual([]);
        expect((await page.content()).match(/\[missing [^\]]+\]/g)).toBeNull();
    },
});

/**
 * Starts a new installation. `scenario` is 'empty', 'demo' or 'fresh'; `query` holds options for the stand-ins.
 * It gets a cloud account of its own unless `query` names one, because backups that share one exhaust its quota.
 * Any other option goes to buildConfig and becomes the stored configuration.
 */
export async function openApp(page, { scenario = 'empty', isPremium, query, path = '/', ...configOptions } = {}) {
    if (Object.keys(configOptions).length > 0) {
        await page.addInitScript(`window.initialConfig = ${JSON.stringify(buildConfig(configOptions))}`);
    }
    const parameters = new URLSearchParams({ scenario, drawer: 'off', cloudAccount: randomUUID(), ...query });
    if (isPremium !== undefined) {
        parameters.set('premium', isPremium ? 'on' : 'off');
    }
    await page.goto(`${path}?${parameters}`);
    await page.getByRole('button').first().waitFor({ timeout: 60_000 });
}

export function readStoredConfig(page) {
    return page.evaluate(() => JSON.parse(localStorage.getItem('sconce.config'))?.state);
}

/** Calls `window.standIns[standInName][methodName](...args)` in the page and resolves to the result. */
export function callStandIn(page, standInName, methodName, ...args) {
    return page.evaluate((call) => window.standIns[call.standInName][call.methodName](...call.args), {
        standInName,
        methodName,
        args,
    });
}
