import { getCalendars, getLocales } from 'expo-localization';

import { translationLoaders } from '../../locales';
import { setRegion } from '../../utils/format';
import { setLanguage } from '../../utils/i18n';

const LANGUAGES = ['en', ...Object.keys(translationLoaders)];

const getLanguageCode = (language) => language.split('-')[0];

/** Returns the first of the device's preferred languages that the app has, or English. */
function selectLanguage() {
    const findLanguage = (locale) => LANGUAGES.find((language) => getLanguageCode(language) === locale.languageCode);
    return getLocales().map(findLanguage).find(Boolean) ?? 'en';
}

export async function loadDeviceLanguage() {
    const language = selectLanguage();
    if (language !== 'en') {
        const [translations, pluralRules] = await Promise.all([
            translationLoaders[language](),
            import('make-plural/cardinals'),
        ]);
        setLanguage(language, translations.default, pluralRules[getLanguageCode(language)]);
    }
}

/** Formats dates and numbers in the app's language with the conventions of the device's region. */
export function applyDeviceRegion() {
    const [{ regionCode, temperatureUnit }] = getLocales();
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    setRegion({
        languageTag: [getLanguageCode(selectLanguage()), regionCode].filter(Boolean).join('-'),
        uses24HourClock: uses24hourClock,
        // expo-localization numbers Sunday as 1.
        firstWeekday: firstWeekday - 1,
        temperatureUnit: temperatureUnit === 'fahrenheit' ? 'F' : 'C',
    });
}
