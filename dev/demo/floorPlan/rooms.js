import { createMaterial, IRON, TIMBER } from '../../clips/renderer/materials';
import { transformFaces } from '../../clips/renderer/shapes';
import {
    createBed,
    createBookcase,
    createCar,
    createChair,
    createHousePlant,
    createLamp,
    createSofa,
    createTable,
    LINEN,
} from './furniture';
import { createBlock, createCylinder } from './solids';

const CABINET_COLOR = '#3d5f58';
const STEEL = '#aeb4bb';
const WATER = createMaterial('#8fcbdc', { reflectance: 0.1 });

function createRug([minX, maxX], [minZ, maxZ], borderColor, color) {
    return [
        createBlock([minX, maxX], [0, 0.015], [minZ, maxZ], borderColor, 0.06),
        createBlock([minX + 0.12, maxX - 0.12], [0, 0.02], [minZ + 0.12, maxZ - 0.12], color),
    ];
}

function createCounter([minX, maxX], [minZ, maxZ], surface = CABINET_COLOR) {
    return [
        createBlock([minX + 0.03, maxX - 0.03], [0, 0.85], [minZ + 0.03, maxZ - 0.03], surface),
        createBlock([minX, maxX], [0.85, 0.9], [minZ, maxZ], LINEN),
    ];
}

function createLivingRoom() {
    return [
        createRug([0.7, 4.2], [1.1, 3.6], '#b9b2a6', '#ddd6c9'),
        transformFaces(createSofa(3, '#41597f', '#e0b04f'), [0.85, 0, 2.4], 90),
        transformFaces(createSofa(1, '#c06a45', LINEN), [3.9, 0, 2.1], -75),
        createCylinder([2.35, 2.3], [0, 0.33], 0.2, IRON),
        createCylinder([2.35, 2.3], [0.33, 0.38], 0.55, TIMBER),
        createBlock([2.15, 2.5], [0.38, 0.42], [2.1, 2.36], LINEN),
        createCylinder([3.15, 3.1], [0, 0.36], 0.28, '#e0b04f'),
        createBlock([1.3, 3.5], [0.1, 0.48], [0.1, 0.55], TIMBER, 0.04),
        createBlock([1.55, 3.25], [0.78, 1.74], [0.1, 0.15], '#14161f'),
        createLamp([0.55, 0.6], [0, 1.65], 0.26),
        createHousePlant([5.95, 0.55], 0.34),
    ];
}

function createKitchen() {
    const diningSet = [
        createTable(0.48, 0.88, 0.75),
        [-0.4, 0.4].map((z) =>
            [-1, 1].map((side) => transformFaces(createChair(LINEN), [side * 0.58, 0, z], side * -90)),
        ),
        createCylinder([0, 0], [0.75, 0.83], 0.1, CABINET_COLOR, 0.18),
    ];
    return [
        createCounter([6.45, 9.5], [0.08, 0.74]),
        createBlock([6.6, 7.25], [0.9, 0.915], [0.18, 0.64], IRON),
        createBlock([7.85, 8.55], [0.9, 0.91], [0.22, 0.62], STEEL, 0.06),
        createBlock([9.1, 9.36], [0.9, 1.24], [0.16, 0.48], '#a8402f', 0.05),
        createBlock([9.54, 10.28], [0, 1.9], [0.08, 0.78], STEEL, 0.04),
        createCounter([7.5, 9.4], [2, 2.85]),
        createCylinder([7.95, 2.42], [0.9, 0.99], 0.1, '#e59b3a', 0.17),
        [7.85, 8.45, 9.05].map((x) => [
            createCylinder([x, 3.2], [0, 0.6], 0.03, IRON),
            createCylinder([x, 3.2], [0.6, 0.66], 0.18, '#c06a45'),
        ]),
        transformFaces(diningSet, [5.95, 0, 2.6]),
    ];
}

function createBedroom() {
    return [
        createRug([1.2, 3.2], [5.7, 8.3], '#cfc7bb', '#e6e0d5'),
        transformFaces(createBed(), [1.22, 0, 6.95], 90),
        [5.35, 8.05].map((z) => [
            createBlock([0.12, 0.58], [0.1, 0.48], [z, z + 0.48], TIMBER, 0.04),
            createLamp([0.35, z + 0.24], [0.48, 0.92], 0.15),
        ]),
        createBlock([3.85, 4.3], [0.08, 0.85], [6.3, 8], TIMBER, 0.04),
    ];
}

function createOffice() {
    return [
        createCylinder([6, 7.3], [0, 0.015], 1.05, '#5f8a86'),
        transformFaces(createTable(0.85, 0.36, 0.74, LINEN), [6.4, 0, 5.3]),
        createBlock([6.05, 6.75], [0.82, 1.22], [5.08, 5.12], '#14161f'),
        createBlock([6.18, 6.62], [0.74, 0.76], [5.36, 5.52], STEEL),
        createLamp([7.02, 5.2], [0.74, 1.2], 0.12),
        transformFaces(createChair('#34344a'), [6.35, 0, 6], 165),
        transformFaces(createBookcase(0.9), [4.66, 0, 6.3], 90),
        transformFaces(createSofa(1, '#e0b04f', LINEN), [5.3, 0, 7.9], 70),
    ];
}

function createHall() {
    return [
        createRug([8.6, 9.6], [5, 8.3], '#8c4535', '#b8654a'),
        createBlock([7.9, 8.28], [0.1, 0.5], [7.4, 8.6], TIMBER, 0.04),
        createHousePlant([8.2, 5.3], 0.28),
    ];
}

function createBathroom() {
    return [
        createBlock([11.95, 13.8], [0, 0.56], [0.2, 1.05], '#ffffff', 0.4),
        createBlock([12.05, 13.7], [0.56, 0.565], [0.3, 0.95], WATER, 0.32),
        createCounter([10.5, 11.6], [0.08, 0.62], TIMBER),
        createCylinder([11.05, 0.36], [0.9, 1], 0.15, '#ffffff', 0.2),
        createCylinder([11.05, 0.36], [1, 1.004], 0.16, WATER),
        createRug([12.3, 13.4], [1.25, 1.85], LINEN, LINEN),
    ];
}

function createGarage() {
    return [
        transformFaces(createCar('#3f6fb0'), [12.2, 0, 6.2]),
        createCounter([10.6, 12.4], [3.1, 3.6], '#a8402f'),
        createBlock([13.1, 13.75], [0, 0.98], [3.1, 3.35], '#ffffff', 0.06),
    ];
}

export function createRooms() {
    return [
        createLivingRoom(),
        createKitchen(),
        createBedroom(),
        createOffice(),
        createHall(),
        createBathroom(),
        createGarage(),
    ];
}
