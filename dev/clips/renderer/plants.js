import times from 'lodash/times';
import { BARK, DARK_LEAVES, LIGHT_LEAVES, TERRACOTTA } from './materials';
import { getRandom } from './noise';
import { createCone, createFace } from './shapes';
import { add, addScaled, cross, mapToSphere, multiply, normalize, scale } from './vectors';

const getRandomDirection = () => mapToSphere(getRandom(), getRandom());

/** Fills the outer shell of an ellipsoid with leaves that face roughly outward. */
function createFoliage(center, radii, leafSize, materials, density = 22) {
    const leafCount = Math.round((density * radii[0] * radii[1]) / leafSize ** 2);
    return times(leafCount, (index) => {
        const direction = getRandomDirection();
        const position = addScaled(center, multiply(direction, radii), getRandom(0.7, 1.06));
        const normal = addScaled(direction, getRandomDirection(), 0.9);
        const edgeU = scale(normalize(cross(normal, getRandomDirection())), leafSize * 1.3);
        const edgeV = scale(normalize(cross(normal, edgeU)), leafSize * 0.8);
        const origin = addScaled(position, add(edgeU, edgeV), -0.5);
        return createFace(origin, edgeU, edgeV, materials[index % materials.length], 'ellipse');
    });
}

export function createTree([x, z], height, materials, leafSize = 0.13) {
    const fork = [x + getRandom(-0.1, 0.1), height * 0.32, z];
    const crownRadii = [height * 0.33, height * 0.26, height * 0.33];
    const branches = times(26, () => {
        const tip = addScaled([x, height * 0.64, z], multiply(getRandomDirection(), crownRadii), getRandom(0.55, 1));
        const radius = height * getRandom(0.1, 0.16);
        return [
            createCone(fork, tip, height * 0.011, height * 0.003, BARK, 4),
            createFoliage(tip, [radius, radius * 0.7, radius], leafSize, materials, 11),
        ];
    });
    return [createCone([x, 0, z], fork, height * 0.028, height * 0.018, BARK), branches];
}

export function createShrub([x, y, z], radius, petals = null) {
    const center = [x, y + radius * 0.75, z];
    const radii = [radius, radius * 0.88, radius];
    const foliage = createFoliage(center, radii, 0.015 + radius * 0.06, DARK_LEAVES, 26);
    if (!petals) {
        return foliage;
    }
    const flowerRadii = scale([1, 0.8, 1], radius * 0.15);
    const flowers = times(46, () => {
        const direction = mapToSphere(getRandom(0, 0.62), getRandom());
        return createFoliage(add(center, multiply(direction, radii)), flowerRadii, radius * 0.06, petals, 14);
    });
    return [foliage, flowers];
}

/** A clump of stems, each ending in a flower spike. */
export function createPerennial([x, z], height, petals) {
    return times(110, (index) => {
        const base = [x + getRandom(-0.1, 0.1), 0, z + getRandom(-0.1, 0.1)];
        const stem = scale(mapToSphere(getRandom(0, 0.14), getRandom()), height * getRandom(0.65, 1));
        const spikeBase = addScaled(base, stem, 0.76);
        return [
            createCone(base, spikeBase, 0.014, 0.004, LIGHT_LEAVES[0], 3),
            createCone(spikeBase, add(base, stem), 0.017, 0.007, petals[index % petals.length], 3),
        ];
    });
}

export function createPottedPlant([x, y, z], radius, petals = null) {
    const rimY = y + radius * 1.7;
    return [
        createCone([x, y, z], [x, rimY, z], radius * 0.66, radius, TERRACOTTA, 32),
        createCone([x, rimY - radius * 0.25, z], [x, rimY, z], radius * 1.06, radius * 1.08, TERRACOTTA, 32),
        createShrub([x, rimY - radius * 0.2, z], radius * 1.45, petals),
    ];
}
