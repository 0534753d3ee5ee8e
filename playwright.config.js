import { defineConfig } from '@playwright/test';

import { getLaunchOptions, TABLET } from './test/support/browser';

const PORT = process.env.PORT ?? '8190';
/** SCONCE_URL points the tests at a running `npm run dev` or `npm run demo` instead of a new export. */
const existingServerUrl = process.env.SCONCE_URL;
const launchOptions = getLaunchOptions();
const SOAK_OPTIONS = {
    testDir: 'test/soak',
    // Longer than the 30 s after which a camera is tried again.
    expect: { timeout: 60_000 },
    // These tests read no pixels, so Chromium draws them as cheaply as it can.
    use: {
        deviceScaleFactor: 0.5,
        launchOptions: {
            ...launchOptions,
            args: [...launchOptions.args, '--disable-gpu', '--disable-software-rasterizer'],
        },
    },
};

export default defineConfig({
    testMatch: '*.spec.js',
    projects: [
        { name: 'e2e', testDir: 'test/e2e' },
        { name: 'interop', testDir: 'test/interop' },
        { name: 'screens', testDir: 'test/screens' },
        { ...SOAK_OPTIONS, name: 'soak', timeout: 3_600_000 },
        { ...SOAK_OPTIONS, name: 'soak-short', timeout: 600_000, grep: /@short/, retries: 2 },
    ],
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    retries: process.env.CI ? 2 : 0,
    reporter: 'list',
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: {
        baseURL: existingServerUrl ?? `http://localhost:${PORT}`,
        viewport: TABLET,
        hasTouch: true,
        colorScheme: 'dark',
        locale: 'en-US',
        timezoneId: 'Europe/Berlin',
        actionTimeout: 20_000,
        launchOptions,
    },
    webServer: existingServerUrl
        ? undefined
        : {
              command: 'npm run build:demo && npm run demo',
              url: `http://localhost:${PORT}`,
              env: { PORT, RELAY_LOOPBACK_ONLY: '1' },
              timeout: 900_000,
          },
});
