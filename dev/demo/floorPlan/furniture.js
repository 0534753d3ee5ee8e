import range from 'lodash/range';

import { BRASS, createMaterial, IRON, LIGHT_LEAVES, TIMBER } from '../../clips/renderer/materials';
import { createShrub } from '../../clips/renderer/plants';
import { createBlock, createCylinder } from './solids';

export const LINEN = '#f1ece2';
const LAMP_SHADE = createMaterial('#f7e6c4', { emission: 0.25 });
const BOOK_COLORS = ['#b5543c', '#e3c27a', '#3f6673', '#e9e2d2', '#6b5a94'];

// A piece without a position parameter is centred on the origin and faces +z.

export function createSofa(seatCount, color, cushionColor) {
    const halfWidth = seatCount * 0.38;
    return [
        createBlock([-halfWidth, halfWidth], [0.08, 0.3], [-0.42, 0.42], color),
        createBlock([-halfWidth - 0.18, halfWidth + 0.18], [0.08, 0.78], [-0.48, -0.26], color, 0.08),
        [-halfWidth - 0.18, halfWidth].map((x) => createBlock([x, x + 0.18], [0.08, 0.58], [-0.4, 0.46], color, 0.08)),
        range(seatCount).map((index) => {
            const x = index * 0.76 - halfWidth;
            return [
                createBlock([x + 0.015, x + 0.745], [0.3, 0.44], [-0.25, 0.47], color, 0.07),
                index % 2 === 0
                    ? createBlock([x + 0.16, x + 0.6], [0.44, 0.72], [-0.25, -0.1], cushionColor, 0.07)
                    : [],
            ];
        }),
    ];
}

export function createTable(halfWidth, halfDepth, height, surface = TIMBER) {
    const createLeg = (x, z) =>
        createCylinder([x * (halfWidth - 0.06), z * (halfDepth - 0.06)], [0, height - 0.05], 0.025, IRON);
    return [
        createBlock([-halfWidth, halfWidth], [height - 0.05, height], [-halfDepth, halfDepth], surface, 0.08),
        [-1, 1].map((x) => [-1, 1].map((z) => createLeg(x, z))),
    ];
}

export function createChair(color) {
    return [
        createTable(0.22, 0.22, 0.46, color),
        createBlock([-0.22, 0.22], [0.46, 0.84], [-0.25, -0.19], color, 0.03),
    ];
}

export function createBed() {
    return [
        createBlock([-1, 1], [0, 0.98], [-1.12, -1.02], '#7a6a8f', 0.04),
        createBlock([-0.92, 0.92], [0.08, 0.3], [-1.02, 1.05], TIMBER, 0.06),
        createBlock([-0.86, 0.86], [0.3, 0.5], [-1.02, 1], LINEN, 0.1),
        createBlock([-0.9, 0.9], [0.3, 0.55], [-0.38, 1.03], '#b9aed6', 0.1),
        createBlock([-0.92, 0.92], [0.26, 0.57], [0.4, 0.86], '#5d4a91', 0.03),
        [-0.76, 0.06].map((x) => createBlock([x, x + 0.7], [0.5, 0.63], [-0.95, -0.53], '#ffffff', 0.12)),
    ];
}

export function createBookcase(halfWidth) {
    const createBook = (x, y, index) =>
        createBlock([x, x + 0.07], [y, y + 0.24 + (index % 3) * 0.04], [-0.1, 0.13], BOOK_COLORS[index % 5]);
    return [
        [0.02, 0.46, 0.9].map((y) => createBlock([-halfWidth, halfWidth], [y, y + 0.04], [-0.16, 0.16], TIMBER)),
        [-halfWidth, halfWidth - 0.04].map((x) => createBlock([x, x + 0.04], [0, 0.9], [-0.16, 0.16], TIMBER)),
        range(0.06 - halfWidth, halfWidth - 0.12, 0.08).map((x, index) => [
            createBook(x, 0.06, index),
            createBook(x, 0.5, index * 2 + 1),
        ]),
    ];
}

export function createCar(color) {
    const paint = createMaterial(color, { reflectance: 0.05 });
    // Stacked slices, each inset further than the one below, approximate the curved bonnet and the sloped glass.
    const createSlice = (y, halfWidth, zRange, surface) =>
        createBlock([-halfWidth, halfWidth], [y, y + 0.012], zRange, surface, 0.42);
    return [
        [-0.92, 0.68].map((x) =>
            [-1.6, 0.95].map((z) => createBlock([x, x + 0.24], [0, 0.56], [z, z + 0.64], IRON, 0.06)),
        ),
        createBlock([-0.88, 0.88], [0.22, 0.7], [-2.1, 2.1], paint, 0.42),
        range(0, 1, 0.08).map((rise) =>
            createSlice(
                0.7 + rise * 0.15,
                0.88 - 0.08 * rise ** 2,
                [-2.1 + 0.15 * rise ** 2, 2.1 - 0.4 * rise ** 2],
                paint,
            ),
        ),
        range(0, 1, 0.025).map((rise) =>
            createSlice(0.85 + rise * 0.45, 0.78 - 0.15 * rise, [-1.8 + 0.45 * rise, 1.05 - 0.7 * rise], '#1d2733'),
        ),
        createSlice(1.3, 0.63, [-1.35, 0.35], paint),
        [-0.68, 0.32].map((x) => createBlock([x, x + 0.36], [0.56, 0.66], [1.9, 2.11], LAMP_SHADE, 0.08)),
        createBlock([-0.45, 0.45], [0.3, 0.44], [2, 2.11], IRON),
        [-1.02, 0.82].map((x) => createBlock([x, x + 0.2], [0.86, 0.96], [0.55, 0.66], paint, 0.04)),
    ];
}

export function createLamp(position, [minY, maxY], radius) {
    return [
        createCylinder(position, [minY, minY + 0.03], radius * 0.65, BRASS),
        createCylinder(position, [minY, maxY - radius], 0.018, BRASS),
        createCylinder(position, [maxY - radius * 1.3, maxY], radius, LAMP_SHADE, radius * 0.65),
    ];
}

export function createHousePlant([x, z], radius) {
    return [
        createCylinder([x, z], [0, radius * 1.2], radius * 0.45, LINEN, radius * 0.6),
        createShrub([x, radius * 1.2, z], radius, LIGHT_LEAVES),
    ];
}
