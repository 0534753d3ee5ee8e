import { formatNumber } from '../../../utils/format';

export const MIN_SCALE = 0.0001;
export const MAX_SCALE = 100_000;

/** Returns the decimal separator of the device's region. */
function getDecimalSeparator() {
    return formatNumber(0.5, 1).includes(',') ? ',' : '.';
}

export function formatScale(scale) {
    return String(scale).replace('.', getDecimalSeparator());
}

/**
 * Parses a typed scale, or returns null if it is not a number from MIN_SCALE to MAX_SCALE. A comma and a point both
 * separate decimals, except in text such as "1,000" in a region that groups thousands with that character.
 */
export function parseScale(text) {
    const compactText = text.normalize('NFKC').replace(/\s/g, '');
    const groupSeparator = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(compactText)?.[1];
    const isGrouped = groupSeparator !== undefined && groupSeparator !== getDecimalSeparator();
    const decimalText = isGrouped ? compactText.replace(groupSeparator, '') : compactText.replace(',', '.');
    const scale = /^\d*\.?\d*$/.test(decimalText) ? Number(decimalText) : NaN;
    return scale >= MIN_SCALE && scale <= MAX_SCALE ? scale : null;
}
