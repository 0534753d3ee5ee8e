import which from 'which';

export const TABLET = { width: 1180, height: 820 };
export const PHONE = { width: 390, height: 844 };

const CHROMIUM_COMMANDS = [
    'chromium',
    'chromium-browser',
    'google-chrome',
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns Playwright launch options for the installed Chromium, which can then resolve loopback hosts only. */
export function getLaunchOptions() {
    const executablePath =
        process.env.CHROMIUM_PATH ??
        CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
    if (!executablePath) {
        throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
    }
    return { executablePath, args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'] };
}
