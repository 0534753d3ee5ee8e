import { I18n } from 'i18n-js';

import { english } from '../locales';

const i18n = new I18n({}, { defaultLocale: 'en', locale: 'en', enableFallback: true });
// Assigned, because the constructor and `store` make a deep copy.
i18n.translations.en = english;

/** Returns the text for `key` in the app's language. `params.count` selects the plural form. */
export function getText(key, params) {
    return i18n.t(key, params);
}

export function getLanguage() {
    return i18n.locale;
}

/** Switches getText to `language`. `selectPluralCategory(count)` returns a CLDR plural category. */
export function setLanguage(language, translations, selectPluralCategory) {
    i18n.translations[language] = translations;
    i18n.pluralization.register(language, (_, count) => [selectPluralCategory(count), 'other']);
    i18n.locale = language;
}
