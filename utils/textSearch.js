import deburr from 'lodash/deburr';

function normalizeText(text) {
    return deburr(text.normalize('NFKD')).toLowerCase().replace(/['’]/g, '');
}

/** Whether `text` contains every word of `query`, ignoring letter case, accents, apostrophes and spaces. */
export function matchesQuery(text, query) {
    const normalizedText = normalizeText(text).replace(/\s/g, '');
    const words = normalizeText(query).split(/\s+/);
    return words.every((word) => normalizedText.includes(word));
}
