import clamp from 'lodash/clamp';

const MIN_FONT_SIZE = 11;

/** Upper estimates of advance widths in the bold weight of the bundled font, in em. */
const CHARACTER_WIDTHS = [
    [/[\s.,:;'’!|ijlI·]/, 0.3],
    [/[frt()/°-]/, 0.45],
    [/[%MWmw@…\u2e80-\uffff]/, 1],
    [/\d/, 0.65],
    [/[A-ZÀ-Þ]/, 0.72],
];
const DEFAULT_CHARACTER_WIDTH = 0.61;

/** Estimates the width of `text` in points, so that a tile can size its text without a layout pass. */
export function estimateTextWidth(text, fontSize) {
    let emWidth = 0;
    for (const character of text) {
        emWidth += CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH;
    }
    return emWidth * fontSize;
}

/** Returns the largest font size up to `maxFontSize` at which `text` fits `maxWidth` on one line. */
export function fitFontSize(text, maxWidth, maxFontSize) {
    const fittingSize = maxWidth / Math.max(estimateTextWidth(text, 1), 1);
    return Math.floor(clamp(fittingSize, MIN_FONT_SIZE, maxFontSize));
}

/** Estimates how many lines `text` takes when it wraps at spaces within `maxWidth` points. */
export function estimateLineCount(text, maxWidth, fontSize) {
    let lineCount = 0;
    let usedWidth = Infinity;
    for (const word of text.split(' ')) {
        usedWidth += estimateTextWidth(` ${word}`, fontSize);
        if (usedWidth > maxWidth) {
            const wordWidth = estimateTextWidth(word, fontSize);
            lineCount += Math.ceil(wordWidth / maxWidth);
            usedWidth = wordWidth % maxWidth;
        }
    }
    return lineCount;
}
