import {
    createBench,
    createDoor,
    createGarageDoor,
    createLantern,
    createParcel,
    createRailing,
    createWindow,
} from './fixtures';
import {
    BLUE_PETALS,
    BRICKS,
    createMaterial,
    createSiding,
    DECKING,
    RED_PETALS,
    SHINGLES,
    WHITE_PAINT,
    WHITE_PETALS,
} from './materials';
import { sampleNoise } from './noise';
import { createPottedPlant } from './plants';
import { createBox, createFace, createTriangle, transformFaces } from './shapes';

// Each building has the middle of its front wall at the origin and faces +z. Lengths are in metres.

const DECK_Y = 0.4;
const ROOF_SLOPE = 0.62;
const ROOF_OVERHANG = 0.4;
const COIR = createMaterial('#70512f', { getShade: ([x, , z]) => 0.6 + 0.8 * sampleNoise(x * 90, z * 90) });

function createGabledShell(width, height, depth, sidingColor) {
    const siding = createSiding(sidingColor);
    const halfWidth = width / 2;
    const ridgeY = height + halfWidth * ROOF_SLOPE;
    const roofRun = halfWidth + ROOF_OVERHANG;
    const roofLength = [0, 0, -depth - 2 * ROOF_OVERHANG];
    const sides = [-1, 1].map((sign) => {
        const ridge = [0, ridgeY + 0.2, ROOF_OVERHANG];
        const slope = [sign * roofRun, -roofRun * ROOF_SLOPE, 0];
        const cornerX = sign * halfWidth;
        return [
            createFace(ridge, slope, roofLength, SHINGLES),
            createFace([0, ridgeY, ROOF_OVERHANG], slope, roofLength, WHITE_PAINT),
            createFace(ridge, slope, [0, -0.24, 0], WHITE_PAINT),
            createFace([slope[0], ridge[1] + slope[1], ROOF_OVERHANG], roofLength, [0, -0.2, 0], WHITE_PAINT),
            createBox([cornerX - 0.08, cornerX + 0.08], [0, height], [-0.12, 0.03], WHITE_PAINT),
        ];
    });
    return [
        createBox([-halfWidth, halfWidth], [0, height], [-depth, 0], siding),
        createTriangle([-halfWidth, height, 0], [halfWidth, height, 0], [0, ridgeY, 0], siding),
        sides,
    ];
}

export function createHouse(sidingColor) {
    return [
        createGabledShell(9.6, 5.7, 8, sidingColor),
        createBox([-4.84, 4.84], [0, DECK_Y], [-8, 0.04], BRICKS),
        createBox([4.7, 5.3], [0, 7.8], [-3, -2], BRICKS),
        transformFaces(createDoor(), [0, DECK_Y, 0]),
        [-1, 1].map((x) => transformFaces(createLantern(), [x, 1.95, 0])),
        [-2.6, 2.6].map((x) => transformFaces(createWindow(1.2, 1.35), [x, 1.25, 0])),
        [-2.8, 0, 2.8].map((x) => transformFaces(createWindow(0.95, 1.25), [x, 4.15, 0])),
    ];
}

export function createGarage(sidingColor) {
    return [
        createGabledShell(7, 2.9, 6, sidingColor),
        [-1.55, 1.55].map((x) => transformFaces(createGarageDoor(), [x, 0, 0])),
        [-3.15, 0, 3.15].map((x) => transformFaces(createLantern(), [x, 1.85, 0])),
        transformFaces(createWindow(0.7, 0.8), [0, 3.2, 0]),
    ];
}

export function createSummerhouse() {
    return [
        createGabledShell(4.4, 2.4, 3, '#a4483a'),
        transformFaces(createDoor(), [-1.1, 0.05, 0]),
        transformFaces(createWindow(0.9, 1), [0.9, 1, 0]),
    ];
}

export function createPorch() {
    const columns = [-4, -1.15, 1.15, 4].map((x) => [
        createBox([x - 0.075, x + 0.075], [DECK_Y, 3], [2.625, 2.775], WHITE_PAINT),
        [DECK_Y, 2.84].map((y) => createBox([x - 0.1, x + 0.1], [y, y + 0.16], [2.6, 2.8], WHITE_PAINT)),
    ]);
    return [
        createBox([-4.1, 4.1], [0, DECK_Y], [0, 2.85], DECKING),
        createBox([-1.1, 1.1], [0, 0.27], [2.85, 3.2], DECKING),
        createBox([-1.1, 1.1], [0, 0.14], [3.2, 3.55], DECKING),
        columns,
        createBox([-4.2, 4.2], [3, 3.2], [0, 2.85], WHITE_PAINT),
        createFace([-4.3, 3.2, 3], [8.6, 0, 0], [0, 0.75, -3], SHINGLES),
        [-4.2, 4.2].map((x) => createTriangle([x, 3.2, 0], [x, 3.2, 2.9], [x, 3.92, 0], WHITE_PAINT)),
        [-4, 1.15].map((x) => transformFaces(createRailing(2.85), [x, DECK_Y, 2.7])),
        [-4, 4].map((x) => transformFaces(createRailing(2.7), [x, DECK_Y, 2.7], 90)),
        createBox([-0.5, 0.5], [DECK_Y, DECK_Y + 0.02], [0.15, 0.75], COIR),
        transformFaces(createBench(), [-2.6, DECK_Y, 0.15]),
        transformFaces(createBench(), [3.8, DECK_Y, 1.45], -90),
        transformFaces(createParcel(), [0.55, DECK_Y, 2.05], 25),
        [-1.08, 1.08].map((x) => createPottedPlant([x, DECK_Y, 0.4], 0.22, WHITE_PETALS)),
        createPottedPlant([1.55, DECK_Y, 2.3], 0.2, RED_PETALS),
        createPottedPlant([2.1, DECK_Y, 2.36], 0.14, BLUE_PETALS),
        createPottedPlant([-1.5, DECK_Y, 2.3], 0.2, RED_PETALS),
    ];
}
