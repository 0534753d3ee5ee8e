export { default as english } from './en.json';

/** Only the device's language is loaded. */
export const translationLoaders = {
    de: () => import('./de.json'),
    ja: () => import('./ja.json'),
};
