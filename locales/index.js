export { default as english } from './en.json';

/** Only the device's language is loaded. */
export const translationLoaders = {
    da: () => import('./da.json'),
    de: () => import('./de.json'),
    es: () => import('./es.json'),
    fi: () => import('./fi.json'),
    fr: () => import('./fr.json'),
    it: () => import('./it.json'),
    ja: () => import('./ja.json'),
    ko: () => import('./ko.json'),
    nb: () => import('./nb.json'),
    nl: () => import('./nl.json'),
    pl: () => import('./pl.json'),
    'pt-BR': () => import('./pt-BR.json'),
    sv: () => import('./sv.json'),
    tr: () => import('./tr.json'),
    'zh-Hans': () => import('./zh-Hans.json'),
};
