import { defineConfig } from '@playwright/test';

import { getLaunchOptions, TABLET } from './test/support/browser';

const PORT = process.env.PORT ?? '8190';
/** SCONCE_URL points the tests at a running `npm run dev` or `npm run demo` instead of a new export. */
const existingServerUrl = process.env.SCONCE_URL;

export default defineConfig({
    testMatch: '*.spec.js',
    projects: [
        { name: 'e2e', testDir: 'test/e2e' },
        { name: 'interop', testDir: 'test/interop' },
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
        launchOptions: getLaunchOptions(),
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
