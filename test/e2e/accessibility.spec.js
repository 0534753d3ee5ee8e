import { flows } from '../screens/catalogue';
import { listAccessibilityProblems } from '../screens/listAccessibilityProblems';
import { TIMEOUT_PER_SCREEN_MS, visitScreens } from '../screens/visitScreens';
import { expect, test } from '../support/app';
import { PHONE, TABLET } from '../support/browser';

/** The flows whose controls a phone arranges differently. */
const PHONE_FLOW_NAMES = ['dashboard', 'first-run', 'edit', 'picker', 'calendar', 'doorbell', 'settings'];

const VARIANTS = {
    'on a dark tablet': { viewport: TABLET, colorScheme: 'dark', flowNames: Object.keys(flows) },
    'on a light phone': { viewport: PHONE, colorScheme: 'light', flowNames: PHONE_FLOW_NAMES },
};

/** It polls, because a control that is still fading in or shown as pressed has a lower contrast. */
function expectAccessibleScreen(page) {
    return expect.poll(() => listAccessibilityProblems(page), { timeout: TIMEOUT_PER_SCREEN_MS }).toEqual([]);
}

for (const [variantName, { flowNames, ...contextOptions }] of Object.entries(VARIANTS)) {
    test.describe(variantName, () => {
        test.use(contextOptions);

        for (const flowName of flowNames) {
            test(`the ${flowName} screens are accessible`, async ({ page }) => {
                await visitScreens(page, flows[flowName], () => expectAccessibleScreen(page));
            });
        }
    });
}
