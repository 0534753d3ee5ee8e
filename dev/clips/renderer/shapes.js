import range from 'lodash/range';
import { add, addScaled, cross, normalize, subtract } from './vectors';

/** The only primitive: the 'parallelogram', 'triangle' or 'ellipse' that `edgeU` and `edgeV` span from `origin`. */
export function createFace(origin, edgeU, edgeV, material, outline = 'parallelogram') {
    return { origin, edgeU, edgeV, material, outline };
}

export const createTriangle = (a, b, c, material) =>
    createFace(a, subtract(b, a), subtract(c, a), material, 'triangle');

export const createFloor = ([minX, maxX], y, [minZ, maxZ], material) =>
    createFace([minX, y, minZ], [maxX - minX, 0, 0], [0, 0, maxZ - minZ], material);

export function createBox([minX, maxX], [minY, maxY], [minZ, maxZ], material) {
    const origin = [minX, minY, minZ];
    const edges = [
        [maxX - minX, 0, 0],
        [0, maxY - minY, 0],
        [0, 0, maxZ - minZ],
    ];
    return edges.flatMap((edge, axis) =>
        [origin, add(origin, edge)].map((corner) =>
            createFace(corner, edges[(axis + 1) % 3], edges[(axis + 2) % 3], material),
        ),
    );
}

/** An open, truncated cone from `start` to `end`. */
export function createCone(start, end, startRadius, endRadius, material, sideCount = 20) {
    const axis = subtract(end, start);
    const tangent = normalize(cross(axis, [1, 0, 1]));
    const bitangent = normalize(cross(axis, tangent));
    const getVertex = (center, radius, index) => {
        const angle = (2 * Math.PI * index) / sideCount;
        return addScaled(addScaled(center, tangent, radius * Math.cos(angle)), bitangent, radius * Math.sin(angle));
    };
    return range(sideCount).flatMap((index) => {
        const [a, b] = [getVertex(start, startRadius, index), getVertex(start, startRadius, index + 1)];
        const [c, d] = [getVertex(end, endRadius, index), getVertex(end, endRadius, index + 1)];
        return [createTriangle(a, b, c, material), createTriangle(b, d, c, material)];
    });
}

/** Rotates nested arrays of faces about the vertical axis, then moves them by `offset`. */
export function transformFaces(faces, offset, degrees = 0) {
    const cosine = Math.cos((degrees * Math.PI) / 180);
    const sine = Math.sin((degrees * Math.PI) / 180);
    const rotate = ([x, y, z]) => [x * cosine + z * sine, y, z * cosine - x * sine];
    return faces
        .flat(Infinity)
        .map(({ origin, edgeU, edgeV, material, outline }) =>
            createFace(add(rotate(origin), offset), rotate(edgeU), rotate(edgeV), material, outline),
        );
}
