import { createMaterial } from '../../clips/renderer/materials';
import { createBox, createCone, createFace } from '../../clips/renderer/shapes';

// In this directory, `surface` is a hex colour or a material, and lengths are in metres.
const toMaterial = (surface) => (typeof surface === 'string' ? createMaterial(surface) : surface);

/** An upright cylinder or truncated cone with a closed top. */
export function createCylinder([x, z], [minY, maxY], radius, surface, topRadius = radius) {
    const material = toMaterial(surface);
    const diameter = 2 * topRadius;
    return [
        createCone([x, minY, z], [x, maxY, z], radius, topRadius, material),
        createFace([x - topRadius, maxY, z - topRadius], [diameter, 0, 0], [0, 0, diameter], material, 'ellipse'),
    ];
}

/** A box whose vertical edges are rounded by `radius`. */
export function createBlock([minX, maxX], yRange, [minZ, maxZ], surface, radius = 0) {
    const material = toMaterial(surface);
    if (radius === 0) {
        return createBox([minX, maxX], yRange, [minZ, maxZ], material);
    }
    const innerXRange = [minX + radius, maxX - radius];
    const innerZRange = [minZ + radius, maxZ - radius];
    return [
        createBox(innerXRange, yRange, [minZ, maxZ], material),
        createBox([minX, maxX], yRange, innerZRange, material),
        innerXRange.map((x) => innerZRange.map((z) => createCylinder([x, z], yRange, radius, material))),
    ];
}
