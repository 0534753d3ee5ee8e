import range from 'lodash/range';

import * as materials from '../../clips/renderer/materials';
import { getFraction, hashCell } from '../../clips/renderer/noise';
import { createPottedPlant, createShrub } from '../../clips/renderer/plants';
import { createFloor, transformFaces } from '../../clips/renderer/shapes';
import { createBlock } from './solids';

const { BLUE_PETALS, BRASS, createMaterial, DECKING, GRASS, PAVERS, WHITE_PETALS } = materials;

const WALL_COLOR = '#e9e4dc';
const SECTION_COLOR = '#565878';
const HALF_THICKNESS = 0.08;
const FULL_HEIGHT = 2.4;
const INNER_HEIGHT = 1.05;
const FRONT_HEIGHT = 0.6;
const LINTEL_HEIGHT = 2.08;

const OAK_PLANKS = createMaterial('#b0906e', {
    getShade([x, , z]) {
        const row = Math.floor(z / 0.2);
        return getFraction(z / 0.2) < 0.05 ? 0.62 : 0.82 + 0.22 * hashCell(Math.floor(x / 1.7 + row * 0.37), row);
    },
});
const BATHROOM_TILES = createMaterial('#7fa6a8', {
    getShade: ([x, , z]) => (Math.min(getFraction(x / 0.4), getFraction(z / 0.4)) < 0.05 ? 1.5 : 1),
});

function createWindowFrame(start, end, sillHeight) {
    const depthRange = [-0.03, 0.03];
    return [
        [start, (start + end) / 2, end].map((x) =>
            createBlock([x - 0.035, x + 0.035], [sillHeight, LINTEL_HEIGHT], depthRange, SECTION_COLOR),
        ),
        [sillHeight, LINTEL_HEIGHT].map((y) =>
            createBlock([start, end], [y - 0.05, y + 0.05], depthRange, SECTION_COLOR),
        ),
        createBlock(
            [start, end],
            [sillHeight, LINTEL_HEIGHT],
            [-0.01, 0],
            createMaterial('#9cc7e6', { emission: 0.5 }),
        ),
    ];
}

/** A wall along +x, cut at `height`. Each opening is `[start, end]` for a doorway or `[start, end, sillHeight]`. */
function createWall(length, height, openings = []) {
    const depthRange = [-HALF_THICKNESS, HALF_THICKNESS];
    const createSpan = (xRange, minY) => [
        createBlock(xRange, [minY, height], depthRange, WALL_COLOR),
        createBlock(xRange, [height, height + 0.015], depthRange, SECTION_COLOR),
    ];
    const edges = [-HALF_THICKNESS, ...openings.flatMap(([start, end]) => [start, end]), length + HALF_THICKNESS];
    const windows = openings.filter(([, , sillHeight]) => sillHeight !== undefined);
    return [
        range(0, edges.length, 2).map((index) => createSpan([edges[index], edges[index + 1]], 0)),
        windows.map(([start, end, sillHeight]) => [
            createBlock([start, end], [0, sillHeight], depthRange, WALL_COLOR),
            createSpan([start, end], LINTEL_HEIGHT),
            createWindowFrame(start, end, sillHeight),
        ]),
    ];
}

function createWalls() {
    const placeAlongX = (x, z, ...wall) => transformFaces(createWall(...wall), [x, 0, z]);
    const placeAlongZ = (x, z, ...wall) => transformFaces(createWall(...wall), [x, 0, z], -90);
    return [
        placeAlongX(0, 0, 14, FULL_HEIGHT, [
            [3.9, 5.6, 0.06],
            [7.4, 9, 1.15],
            [11.4, 12.8, 1.3],
        ]),
        placeAlongZ(0, 0.16, 8.84, FULL_HEIGHT, [
            [1.1, 3.4, 0.7],
            [5.9, 7.6, 1.25],
        ]),
        placeAlongX(0.16, 4.8, 7.64, INNER_HEIGHT, [[3.1, 4]]),
        placeAlongZ(4.4, 4.96, 3.88, INNER_HEIGHT),
        placeAlongZ(7.8, 4.96, 3.88, INNER_HEIGHT, [[1.3, 2.2]]),
        placeAlongZ(10.4, 0.16, 8.68, INNER_HEIGHT, [
            [1.7, 2.55],
            [4.7, 5.55],
        ]),
        placeAlongX(10.56, 3, 3.28, INNER_HEIGHT),
        placeAlongZ(14, 0.16, 8.68, FRONT_HEIGHT),
        placeAlongX(0.16, 9, 13.84, FRONT_HEIGHT, [
            [8.4, 9.45],
            [10.6, 13.5],
        ]),
        createBlock([8.56, 9.61], [0, INNER_HEIGHT], [8.96, 9.04], '#6b3fa0'),
        createBlock([9.42, 9.48], [0.6, 0.92], [9.04, 9.1], BRASS),
        range(0, 0.55, 0.2).map((y) => createBlock([10.76, 13.66], [y, y + 0.18], [8.97, 9.03], '#737889')),
    ];
}

/** The slab, floors, cut-away walls and front garden of a house that is 14 by 9 metres. */
export function createStructure() {
    return [
        createBlock([-0.2, 14.2], [-0.3, -0.005], [-0.2, 10.4], SECTION_COLOR, 0.15),
        createFloor([0, 10.4], 0, [0, 9], OAK_PLANKS),
        createFloor([10.4, 14], 0, [0, 3], BATHROOM_TILES),
        createFloor([10.4, 14], 0, [3, 9], createMaterial('#94949c')),
        createFloor([-0.08, 7.8], 0, [9, 10.28], GRASS),
        createBlock([7.8, 10.4], [0, 0.06], [9.08, 10.28], DECKING),
        createFloor([10.4, 14.08], 0, [9, 10.28], PAVERS),
        range(7).map((index) =>
            createShrub([0.6 + index * 1.1, 0, 9.65], 0.34, [BLUE_PETALS, WHITE_PETALS][index % 2]),
        ),
        [8.15, 10.05].map((x) => createPottedPlant([x, 0.06, 9.45], 0.17)),
        createWalls(),
    ];
}
