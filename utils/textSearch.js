import deburr from 'lodash/deburr';

function normalizeText(text) {
    return deburr(text.normalize('NFKD')).toLowerCase().replace(/['’]/g, '');
}

/** Keeps the `items` whose text has every word of `query`, ignoring letter case, accents, apostrophes and spaces. */
export function filterByQuery(items, query, getItemText) {
    const words = normalizeText(query).match(/\S+/g);
    if (!words) {
        return items;
    }
    return items.filter((item) => {
        const text = normalizeText(getItemText(item)).replace(/\s/g, '');
        return words.every((word) => text.includes(word));
    });
}
