export { default as english } from './en.json';

/** Only the device's language is loaded. */
export const translationLoaders = {
    da: () => import('./da.json'),
    de: () => import('./de.json'),
    es: () => import('./es.json'),
    fr: () => import('./fr.json'),
    it: () => import('./it.json'),
    ja: () => import('./ja.json'),
    nb: () => import('./nb.json'),
    nl: () => import('./nl.json'),
    'pt-BR': () => import('./pt-BR.json'),
    sv: () => import('./sv.json'),
};
