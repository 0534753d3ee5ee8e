import { applyDeviceRegion, loadDeviceLanguage } from '../../features/shell/deviceLocale';
import { english, translationLoaders } from '../../locales';
import { getRegion } from '../../utils/format';
import { getLanguage, getText, setLanguage } from '../../utils/i18n';

const createLocale = (languageCodes, regionCode) => ({
    listLanguageCodes: () => languageCodes,
    getRegionSettings: () => ({ regionCode }),
});

beforeEach(() => setLanguage('en', english, (count) => new Intl.PluralRules('en').select(count)));

describe('loadDeviceLanguage', () => {
    test.each([
        ['the first preferred language', ['de', 'fr'], 'de'],
        ['English when it is preferred to a translation', ['en', 'de'], 'en'],
        ['Brazilian Portuguese for any Portuguese', ['pt'], 'pt-BR'],
        ['Simplified Chinese for any Chinese', ['zh'], 'zh-Hans'],
        ['Bokmål for Norwegian', ['no', 'en'], 'nb'],
        ['Bokmål for Nynorsk', ['nn', 'en'], 'nb'],
        ['the second language when the first is unsupported', ['cs', 'pl'], 'pl'],
        ['English when no language is supported', ['cs', 'el'], 'en'],
    ])('selects %s', async (_, languageCodes, expectedLanguage) => {
        await loadDeviceLanguage(createLocale(languageCodes));
        expect(getLanguage()).toBe(expectedLanguage);
    });

    test.each([
        ['pl', 1, '1 kafelek'],
        ['pl', 2, '2 kafelki'],
        ['pl', 5, '5 kafelków'],
        ['pl', 12, '12 kafelków'],
        ['pl', 22, '22 kafelki'],
        ['fr', 0, '0 tuile'],
        ['de', 0, '0 Kacheln'],
        ['ja', 1, 'タイル1個'],
    ])('applies the plural rule of %s to %d', async (languageCode, count, expectedText) => {
        await loadDeviceLanguage(createLocale([languageCode]));
        expect(getText('backup.cloud.tileCount', { count })).toBe(expectedText);
    });

    test.each(Object.keys(translationLoaders))('loads the texts and plural rule of %s', async (language) => {
        const translations = require(`../../locales/${language}.json`);
        await loadDeviceLanguage(createLocale([new Intl.Locale(language).language]));
        const expectedForm = translations.backup.cloud.tileCount[new Intl.PluralRules(language).select(3)];
        expect(getText('backup.cloud.tileCount', { count: 3 })).toBe(expectedForm.replace('%{count}', '3'));
    });
});

describe('applyDeviceRegion', () => {
    test.each([
        ['pt', 'PT', 'pt-PT'],
        ['nn', 'NO', 'nb-NO'],
        ['cs', 'CZ', 'en-CZ'],
        ['de', null, 'de'],
    ])('formats language %s in region %s as %s', (languageCode, regionCode, expectedTag) => {
        applyDeviceRegion(createLocale([languageCode], regionCode));
        expect(getRegion().languageTag).toBe(expectedTag);
    });
});
