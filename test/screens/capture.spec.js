import path from 'node:path';

import { test } from '../support/app';
import { PHONE, TABLET } from '../support/browser';
import { captureScreen } from './captureScreen';
import { flows } from './catalogue';
import { visitScreens } from './visitScreens';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screens');

const IPAD = { viewport: TABLET, insets: { top: 24, bottom: 20 } };
const IPAD_MINI = { ...IPAD, viewport: { width: 1133, height: 744 } };
const IPHONE = { viewport: PHONE, insets: { top: 47, bottom: 34 } };
const IPHONE_SE = { viewport: { width: 375, height: 667 }, insets: { top: 20, bottom: 0 } };

/** German has the longest words, so it gets the smallest devices. */
const VARIANTS = {
    'tablet-dark': { ...IPAD, colorScheme: 'dark', locale: 'en-GB' },
    'tablet-light': { ...IPAD, colorScheme: 'light', locale: 'en-US' },
    'tablet-german': { ...IPAD_MINI, colorScheme: 'light', locale: 'de-DE' },
    'tablet-japanese': { ...IPAD, colorScheme: 'dark', locale: 'ja-JP' },
    'phone-dark': { ...IPHONE, colorScheme: 'dark', locale: 'en-GB' },
    'phone-light': { ...IPHONE, colorScheme: 'light', locale: 'en-US' },
    'phone-german': { ...IPHONE_SE, colorScheme: 'dark', locale: 'de-DE' },
    'phone-japanese': { ...IPHONE, colorScheme: 'light', locale: 'ja-JP' },
};

for (const [variantName, { insets, ...contextOptions }] of Object.entries(VARIANTS)) {
    test.describe(variantName, () => {
        test.use(contextOptions);

        for (const [flowName, flow] of Object.entries(flows)) {
            test(flowName, async ({ page, context }) => {
                const session = await context.newCDPSession(page);
                await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
                await visitScreens(page, flow, (screenName) =>
                    captureScreen(page, path.join(OUTPUT_DIRECTORY, variantName, `${flowName}-${screenName}`)),
                );
            });
        }
    });
}
