import range from 'lodash/range';
import { createGarage, createHouse, createPorch, createSummerhouse } from './buildings';
import { createBench, createFence } from './fixtures';
import * as materials from './materials';
import { getRandom } from './noise';
import { createPerennial, createPottedPlant, createShrub, createTree } from './plants';
import { createBox, createFloor, transformFaces } from './shapes';

const SIDING_COLOR = '#d9d5c7';
const { BLOSSOMS, BLUE_PETALS, RED_PETALS, WHITE_PETALS, YELLOW_PETALS } = materials;
const { DARK_LEAVES, LIGHT_LEAVES, MAPLE_LEAVES } = materials;
const { ASPHALT, FLAGSTONES, GRASS, MULCH, PAVERS, TIMBER, WHITE_PAINT } = materials;

const getCyclicItem = (items, index) => items[index % items.length];

function createFrontYard() {
    return [
        createBox([-0.8, 0.8], [0, 0.03], [3.5, 12.5], FLAGSTONES),
        range(4.4, 11.5, 0.75).map((z) => [-1.15, 1.15].map((x) => createPerennial([x, z], 0.6, BLUE_PETALS))),
        [-3.9, -2.9, -1.9, 1.9, 2.9, 3.9].map((x) => createShrub([x, 0, 3.5], 0.52, WHITE_PETALS)),
        transformFaces(createFence(14, 0.95, 0.09, WHITE_PAINT), [-15, 0, 12.2]),
        transformFaces(createFence(5, 0.95, 0.09, WHITE_PAINT), [1, 0, 12.2]),
        [-1, 1, 6].map((x) => createBox([x - 0.08, x + 0.08], [0, 1.2], [12.1, 12.26], WHITE_PAINT)),
        createTree([-4.6, 9], 5.2, BLOSSOMS, 0.09),
    ];
}

function createDriveway() {
    return [
        transformFaces(createGarage(SIDING_COLOR), [9.5, 0, -1.5]),
        createFloor([6.6, 12.4], 0.02, [-1.5, 14], PAVERS),
        [6.45, 12.4].map((x) => createBox([x, x + 0.15], [0, 0.07], [-1.5, 12.5], FLAGSTONES)),
        [5.4, 12.5].map((x) => createFloor([x, x + 1.1], 0.01, [-1.5, 8.2], MULCH)),
        range(-0.6, 8, 1.35).map((z) => createShrub([5.9, 0, z], getRandom(0.36, 0.44))),
        range(-0.6, 9, 1.2).map((z, index) =>
            createShrub(
                [13.15, 0, z],
                getRandom(0.55, 0.7),
                getCyclicItem([BLUE_PETALS, BLOSSOMS, WHITE_PETALS], index),
            ),
        ),
        createTree([15.4, 1.2], 6, MAPLE_LEAVES, 0.11),
        createTree([14.6, 11.5], 6.5, MAPLE_LEAVES, 0.12),
    ];
}

function createStreet() {
    return [
        createBox([-60, 60], [0, 0.04], [12.5, 14], FLAGSTONES),
        createFloor([-60, 60], 0.01, [14, 20], ASPHALT),
        createBox([-60, 60], [0, 0.08], [20, 21.3], FLAGSTONES),
        ['#d8c9a6', '#8ea5b5', '#b9705a', '#e2ded2'].map((color, index) =>
            transformFaces(createHouse(color), [-12 + index * 18, 0, 30], 180),
        ),
        range(-16, 44, 1.5).map((x) => createShrub([x, -0.2, 22.6], getRandom(0.9, 1.1))),
        [-21, -3, 15, 33].map((x) => createTree([x, 26.5], getRandom(8.5, 10.5), LIGHT_LEAVES, 0.24)),
    ];
}

function createBackGarden() {
    const borderPetals = [BLOSSOMS, WHITE_PETALS, null, BLUE_PETALS, RED_PETALS];
    const edgePetals = [BLUE_PETALS, YELLOW_PETALS, WHITE_PETALS, BLUE_PETALS, BLOSSOMS];
    return [
        createBox([-4, 4], [0, 0.05], [-13, -8], FLAGSTONES),
        range(7).map((index) => {
            const [x, z] = [0.3 + index * 0.2 + 0.3 * Math.sin(index * 0.9), -14 - index * 0.92];
            return createBox([x, x + 0.75], [0, 0.025], [z, z + 0.55], FLAGSTONES);
        }),
        transformFaces(createSummerhouse(), [3.2, 0, -20.4], -14),
        transformFaces(createFence(26, 1.7, 0.16, TIMBER), [-13, 0, -23]),
        createFloor([-13, 13], 0.01, [-23, -20], MULCH),
        [...range(-11, 0.6, 1.4), ...range(6.4, 12, 1.4)].map((x, index) =>
            createShrub([x, 0, -21.5], getRandom(0.75, 1.05), getCyclicItem(borderPetals, index)),
        ),
        [...range(-10, 1, 0.65), ...range(5.6, 11, 0.65)].map((x, index) =>
            createPerennial([x, getRandom(-20.3, -19.8)], getRandom(0.65, 0.95), getCyclicItem(edgePetals, index)),
        ),
        createTree([-4.4, -18], 4.8, BLOSSOMS, 0.075),
        transformFaces(createBench(), [-2.9, 0, -17.4], 25),
        createPottedPlant([-2.3, 0.05, -12.6], 0.25, RED_PETALS),
        createPottedPlant([-1.65, 0.05, -12.7], 0.16, YELLOW_PETALS),
        createPottedPlant([2.7, 0.05, -12.6], 0.25, BLUE_PETALS),
    ];
}

function createWoodland() {
    const nearTrees = [
        [-9, -3],
        [7, -12],
        [14, -11],
        [20, -6],
        [-11, -27],
        [-3, -29],
        [4, -28],
        [11, -26],
    ];
    const horizonTrees = range(0, 2 * Math.PI, 0.14).map((angle) => [4 + 50 * Math.cos(angle), 46 * Math.sin(angle)]);
    const getLeaves = (index) => getCyclicItem([LIGHT_LEAVES, DARK_LEAVES], index);
    return [
        nearTrees.map((position, index) => createTree(position, getRandom(7, 9.5), getLeaves(index), 0.19)),
        horizonTrees.map(([x, z], index) => [
            createTree([x, z], getRandom(8, 12), getLeaves(index), 0.45),
            createShrub([x * 1.05, -0.8, z * 1.05], 4.4),
        ]),
    ];
}

/** Builds a house with its porch, driveway, street and back garden. y is up, and the street lies toward +z. */
export function createScene() {
    return [
        createFloor([-200, 200], 0, [-200, 200], GRASS),
        createHouse(SIDING_COLOR),
        createPorch(),
        createFrontYard(),
        createDriveway(),
        createStreet(),
        createBackGarden(),
        createWoodland(),
    ].flat(Infinity);
}
