import { setLanguage } from '../../utils/i18n';
import { openApp, test } from '../support/app';
import { waitForStableLayout } from '../support/stableLayout';
import { isPhone } from './catalogue/steps';

const START_TIME = '2027-05-13T15:20:00+02:00';
export const TIMEOUT_PER_SCREEN_MS = 45_000;

/** Switches getText in this process to the language of the browser, so that steps find controls by translation key. */
async function applyBrowserLanguage(page) {
    const { language } = new Intl.Locale(await page.evaluate(() => navigator.language));
    const pluralRules = new Intl.PluralRules(language);
    setLanguage(language, require(`../../locales/${language}.json`), (count) => pluralRules.select(count));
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
