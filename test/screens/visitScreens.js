import { setLanguage } from '../../utils/i18n';
import { openApp, test } from '../support/app';
import { isPhone } from './catalogue/steps';

const START_TIME = '2027-05-13T15:20:00+02:00';
export const TIMEOUT_PER_SCREEN_MS = 45_000;

/** Switches getText in this process to the language of the browser, so that steps find controls by translation key. */
async function applyBrowserLanguage(page) {
    const { language } = new Intl.Locale(await page.evaluate(() => navigator.language));
    const pluralRules = new Intl.PluralRules(language);
    setLanguage(language, require(`../../locales/${language}.json`), (count) => pluralRules.select(count));
}

/** Waits until the top sheet is on screen and no control has moved, appeared or disappeared between two polls. */
async function waitForStableLayout(page) {
    const state = await page.evaluateHandle(() => ({ layout: null }));
    await page.waitForFunction(
        (previous) => {
            const elements = [...document.querySelectorAll('[role]:not([role="progressbar"])')];
            const layout = JSON.stringify(elements.map((element) => element.getBoundingClientRect()));
            const sheetTitle = [...document.querySelectorAll('[role="dialog"]')]
                .at(-1)
                ?.querySelector('[role="heading"]');
            const isSheetOffScreen = sheetTitle?.getBoundingClientRect().bottom > innerHeight;
            const isStable = layout === previous.layout && !isSheetOffScreen;
            previous.layout = layout;
            return isStable;
        },
        state,
        { polling: 200 },
    );
}

/** Launches the app for a flow of the catalogue, and awaits `onScreen(screenName)` on each of its screens. */
export async function visitScreens(page, { getOptions, screens, isTabletOnly = false }, onScreen) {
    test.skip(isTabletOnly && isPhone(page), 'A phone does not have these screens');
    test.setTimeout(test.info().timeout + Object.keys(screens).length * TIMEOUT_PER_SCREEN_MS);
    page.setDefaultTimeout(TIMEOUT_PER_SCREEN_MS);
    await applyBrowserLanguage(page);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.clock.setSystemTime(START_TIME);
    await openApp(page, getOptions());

    for (const [screenName, reachScreen] of Object.entries(screens)) {
        await test.step(screenName, async () => {
            await reachScreen(page);
            await waitForStableLayout(page);
            await onScreen(screenName);
        });
    }
}
