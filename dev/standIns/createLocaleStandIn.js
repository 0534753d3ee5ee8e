import { createLocale } from '../../services/platform/createLocale';

/** In a browser expo-localization reports no clock format and no first weekday, so Intl supplies those two. */
export function createLocaleStandIn() {
    const locale = createLocale();
    return {
        ...locale,
        getRegionSettings() {
            const browserLocale = new Intl.Locale(navigator.language);
            return {
                ...locale.getRegionSettings(),
                uses24HourClock: browserLocale.getHourCycles()[0] === 'h23',
                firstWeekday: browserLocale.getWeekInfo().firstDay % 7,
            };
        },
    };
}
