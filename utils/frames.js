import sum from 'lodash/sum';

function splitFrame(frame, lengths, gap, [offsetKey, lengthKey]) {
    const entries = Object.entries(lengths).filter(([, length]) => length !== 0);
    const fixedLength = sum(entries.map(([, length]) => (length === 'rest' ? 0 : length)));
    const restLength = frame[lengthKey] - fixedLength - gap * (entries.length - 1);
    const frames = {};
    let offset = frame[offsetKey];
    for (const [name, length] of entries) {
        frames[name] = { ...frame, [offsetKey]: offset, [lengthKey]: length === 'rest' ? restLength : length };
        offset += frames[name][lengthKey] + gap;
    }
    return frames;
}

/**
 * Splits `frame` (`{ left, top, width, height }`) into named frames from top to bottom, `gap` points apart. `heights`
 * maps each name to a height, to 'rest' for the remaining height, or to 0 to omit that frame.
 */
export function splitIntoRows(frame, heights, gap) {
    return splitFrame(frame, heights, gap, ['top', 'height']);
}

/** Like splitIntoRows, from left to right. */
export function splitIntoColumns(frame, widths, gap) {
    return splitFrame(frame, widths, gap, ['left', 'width']);
}
