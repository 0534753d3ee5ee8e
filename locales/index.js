export { default as english } from './en.json';

/** Only the device's language is loaded. */
export const translationLoaders = {
    de: () => import('./de.json'),
    es: () => import('./es.json'),
    fr: () => import('./fr.json'),
    it: () => import('./it.json'),
    ja: () => import('./ja.json'),
};
