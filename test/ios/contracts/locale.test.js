import { getCalendars, getLocales } from 'expo-localization';

import { createLocaleStandIn } from '../../../dev/standIns/createLocaleStandIn';
import { createLocale } from '../../../services/platform/createLocale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

// iOS numbers the weekdays from Sunday, and Intl from Monday.
const DEVICES = {
    US: {
        locale: { languageCode: 'en', regionCode: 'US', temperatureUnit: 'fahrenheit' },
        iosCalendar: { uses24hourClock: false, firstWeekday: 1 },
        browserLocale: { getHourCycles: () => ['h12'], getWeekInfo: () => ({ firstDay: 7 }) },
    },
    DE: {
        locale: { languageCode: 'de', regionCode: 'DE', temperatureUnit: 'celsius' },
        iosCalendar: { uses24hourClock: true, firstWeekday: 2 },
        browserLocale: { getHourCycles: () => ['h23'], getWeekInfo: () => ({ firstDay: 1 }) },
    },
};

function createAdapter({ iosCalendar }) {
    getCalendars.mockReturnValue([iosCalendar]);
    return createLocale();
}

function createStandIn({ browserLocale }) {
    getCalendars.mockReturnValue([{ uses24hourClock: null, firstWeekday: null }]);
    globalThis.navigator = {};
    jest.spyOn(Intl, 'Locale').mockReturnValue(browserLocale);
    return createLocaleStandIn();
}

describe.each([
    ['the adapter', createAdapter],
    ['the stand-in', createStandIn],
])('locale: %s', (_, createService) => {
    test.each([
        { regionCode: 'US', uses24HourClock: false, firstWeekday: 0, temperatureUnit: 'F' },
        { regionCode: 'DE', uses24HourClock: true, firstWeekday: 1, temperatureUnit: 'C' },
    ])('reads the conventions of $regionCode', (expectedSettings) => {
        const device = DEVICES[expectedSettings.regionCode];
        getLocales.mockReturnValue([device.locale]);

        expect(createService(device).getRegionSettings()).toEqual(expectedSettings);
    });

    test('lists the languages in order of preference', () => {
        getLocales.mockReturnValue([DEVICES.DE.locale, DEVICES.US.locale]);

        expect(createService(DEVICES.DE).listLanguageCodes()).toEqual(['de', 'en']);
    });
});
