import { getCalendars, getLocales } from 'expo-localization';

export function createLocale() {
    return {
        /** Returns the ISO 639 codes of the device's languages, most preferred first. */
        listLanguageCodes: () => getLocales().map((locale) => locale.languageCode),

        getRegionSettings() {
            const [{ regionCode, temperatureUnit }] = getLocales();
            const [{ uses24hourClock, firstWeekday }] = getCalendars();
            return {
                regionCode,
                uses24HourClock: uses24hourClock,
                // expo-localization numbers Sunday as 1, and Date as 0.
                firstWeekday: firstWeekday - 1,
                temperatureUnit: temperatureUnit === 'fahrenheit' ? 'F' : 'C',
            };
        },
    };
}
