import { translationLoaders } from '../../locales';
import { setRegion } from '../../utils/format';
import { setLanguage } from '../../utils/i18n';

const LANGUAGES = ['en', ...Object.keys(translationLoaders)];
/** Norwegian without a written standard, and Nynorsk, get Bokmål. */
const LANGUAGE_CODE_ALIASES = { no: 'nb', nn: 'nb' };

const getLanguageCode = (language) => language.split('-')[0];

function findLanguage(deviceCode) {
    const code = LANGUAGE_CODE_ALIASES[deviceCode] ?? deviceCode;
    return LANGUAGES.find((language) => getLanguageCode(language) === code);
}

/** Returns the first of the device's preferred languages that the app has, or English. */
function selectLanguage(locale) {
    return locale.listLanguageCodes().map(findLanguage).find(Boolean) ?? 'en';
}

export async function loadDeviceLanguage(locale) {
    const language = selectLanguage(locale);
    if (language !== 'en') {
        const [translations, pluralRules] = await Promise.all([
            translationLoaders[language](),
            import('make-plural/cardinals'),
        ]);
        setLanguage(language, translations.default, pluralRules[getLanguageCode(language)]);
    }
}

/** Formats dates and numbers in the app's language with the conventions of the device's region. */
export function applyDeviceRegion(locale) {
    const { regionCode, ...conventions } = locale.getRegionSettings();
    const languageTag = [getLanguageCode(selectLanguage(locale)), regionCode].filter(Boolean).join('-');
    setRegion({ languageTag, ...conventions });
}
