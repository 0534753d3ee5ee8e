/** Hashes two integers to a number in [0, 1). */
export function hashCell(column, row) {
    let hash = Math.imul(column, 374761393) + Math.imul(row, 668265263);
    hash = Math.imul(hash ^ (hash >>> 13), 1274126177);
    hash = Math.imul(hash ^ (hash >>> 15), 2246822519);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

let sequenceIndex = 0;

/** Returns the next number of a fixed sequence, so that every run builds the same scene. */
export function getRandom(min = 0, max = 1) {
    sequenceIndex += 1;
    return min + (max - min) * hashCell(sequenceIndex, 7);
}

export const getFraction = (value) => value - Math.floor(value);

const smoothStep = (value) => value * value * (3 - 2 * value);

export function sampleNoise(x, y) {
    const column = Math.floor(x);
    const row = Math.floor(y);
    const u = smoothStep(x - column);
    const v = smoothStep(y - row);
    const top = hashCell(column, row) * (1 - u) + hashCell(column + 1, row) * u;
    const bottom = hashCell(column, row + 1) * (1 - u) + hashCell(column + 1, row + 1) * u;
    return top * (1 - v) + bottom * v;
}

export function sampleFractalNoise(x, y) {
    return 0.55 * sampleNoise(x, y) + 0.3 * sampleNoise(x * 2.3, y * 2.3) + 0.15 * sampleNoise(x * 5.9, y * 5.9);
}
