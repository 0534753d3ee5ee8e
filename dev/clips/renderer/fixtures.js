import range from 'lodash/range';
import { BRASS, createMaterial, GLASS, IRON, LAMP_GLASS, TIMBER, WHITE_PAINT } from './materials';
import { createBox, createCone, createTriangle } from './shapes';

// Each fixture is built at the origin and faces +z. Lengths are in metres.

const DOOR_PAINT = createMaterial('#27606e', { reflectance: 0.02 });
const SHUTTER_PAINT = createMaterial('#35464f', { getShade: ([, y]) => 0.8 + 0.3 * Math.sin(y * 90) });
const CARDBOARD = createMaterial('#c79d68');
const PACKING_TAPE = createMaterial('#e6d3ac');

function createFrame([minX, maxX], [minY, maxY], width, depth, material) {
    return [
        [minX - width, maxX].map((x) => createBox([x, x + width], [minY, maxY], [0, depth], material)),
        [minY - width, maxY].map((y) => createBox([minX - width, maxX + width], [y, y + width], [0, depth], material)),
    ];
}

export function createWindow(width, height) {
    const xRange = [-width / 2, width / 2];
    return [
        createBox(xRange, [0, height], [0, 0.02], GLASS),
        createFrame(xRange, [0, height], 0.09, 0.07, WHITE_PAINT),
        createBox([-0.018, 0.018], [0, height], [0, 0.045], WHITE_PAINT),
        [height / 3, (2 * height) / 3].map((y) => createBox(xRange, [y - 0.014, y + 0.014], [0, 0.04], WHITE_PAINT)),
        [-width / 2 - 0.48, width / 2 + 0.12].map((x) =>
            createBox([x, x + 0.36], [-0.05, height + 0.05], [0, 0.04], SHUTTER_PAINT),
        ),
    ];
}

export function createDoor() {
    const columns = [
        [-0.36, -0.06],
        [0.06, 0.36],
    ];
    return [
        createBox([-0.52, 0.52], [0, 2.15], [0, 0.03], DOOR_PAINT),
        createFrame([-0.52, 0.52], [0.02, 2.15], 0.14, 0.09, WHITE_PAINT),
        columns.map((xRange) => [
            createFrame(xRange, [0.22, 0.82], 0.025, 0.055, DOOR_PAINT),
            createFrame(xRange, [1.22, 1.95], 0.025, 0.055, DOOR_PAINT),
            createBox(xRange, [1.22, 1.95], [0, 0.035], GLASS),
        ]),
        createBox([-0.14, 0.14], [0.98, 1.05], [0, 0.045], BRASS),
        createBox([0.42, 0.46], [0.9, 1.16], [0, 0.09], BRASS),
    ];
}

export function createGarageDoor() {
    const panels = range(-1.1, 1, 0.57).map((x) => [
        createBox([x, x + 0.49], [1.68, 2.06], [0, 0.04], GLASS),
        createFrame([x + 0.03, x + 0.46], [0.16, 1.5], 0.04, 0.06, TIMBER),
    ]);
    return [
        createBox([-1.2, 1.2], [0, 2.2], [0, 0.03], TIMBER),
        createFrame([-1.2, 1.2], [0, 2.2], 0.13, 0.1, WHITE_PAINT),
        panels,
    ];
}

export function createLantern() {
    return [
        createBox([-0.05, 0.05], [0, 0.4], [0, 0.03], IRON),
        createBox([-0.07, 0.07], [0, 0.26], [0.05, 0.19], LAMP_GLASS),
        createBox([-0.085, 0.085], [-0.03, 0], [0, 0.205], IRON),
        [-0.08, 0.064].map((x) => createBox([x, x + 0.016], [0, 0.26], [0.184, 0.2], IRON)),
        createCone([0, 0.26, 0.12], [0, 0.38, 0.12], 0.15, 0.01, IRON, 4),
    ];
}

export function createRailing(length) {
    return [
        createBox([0, length], [0.86, 0.91], [-0.05, 0.05], WHITE_PAINT),
        createBox([0, length], [0.09, 0.14], [-0.03, 0.03], WHITE_PAINT),
        range(0.1, length, 0.15).map((x) => createBox([x, x + 0.035], [0.14, 0.86], [-0.018, 0.018], WHITE_PAINT)),
    ];
}

export function createFence(length, height, picketWidth, material) {
    const pickets = range(0, length, 0.17).map((x) => [
        createBox([x, x + picketWidth], [0.04, height], [0, 0.02], material),
        createTriangle([x, height, 0], [x + picketWidth, height, 0], [x + picketWidth / 2, height + 0.07, 0], material),
    ]);
    const rails = [0.25, height - 0.25].map((y) => createBox([0, length], [y, y + 0.07], [-0.04, 0], material));
    return [pickets, rails];
}

export function createBench() {
    return [
        range(0.04, 0.5, 0.1).map((z) => createBox([-0.75, 0.75], [0.42, 0.45], [z, z + 0.08], TIMBER)),
        range(-0.66, 0.7, 0.115).map((x) => createBox([x, x + 0.055], [0.45, 0.86], [0.01, 0.03], TIMBER)),
        createBox([-0.75, 0.75], [0.86, 0.94], [0, 0.04], TIMBER),
        [-0.81, 0.75].map((x) => [
            createBox([x, x + 0.06], [0, 0.94], [0, 0.06], TIMBER),
            createBox([x, x + 0.06], [0, 0.64], [0.46, 0.52], TIMBER),
            createBox([x, x + 0.06], [0.64, 0.68], [0, 0.56], TIMBER),
        ]),
    ];
}

export function createParcel() {
    return [
        createBox([-0.22, 0.22], [0, 0.25], [-0.16, 0.16], CARDBOARD),
        createBox([-0.222, 0.222], [0.15, 0.252], [-0.03, 0.03], PACKING_TAPE),
        createBox([0.04, 0.18], [0.25, 0.253], [0.05, 0.13], WHITE_PAINT),
    ];
}
