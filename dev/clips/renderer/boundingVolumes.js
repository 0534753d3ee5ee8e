import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';
import partition from 'lodash/partition';
import { add, cross, dot, normalize, scale } from './vectors';

const AXES = [0, 1, 2];
const MAX_LEAF_SIZE = 4;
const MIN_DISTANCE = 1e-4;

/** Adds the bounds, the normal, and the dual basis that turns a point on the face into (u, v). */
function prepareFace({ origin, edgeU, edgeV, material, outline }) {
    const corners = [origin, add(origin, edgeU), add(origin, edgeV)];
    if (outline !== 'triangle') {
        corners.push(add(corners[1], edgeV));
    }
    const areaNormal = cross(edgeU, edgeV);
    const inverseArea = 1 / dot(areaNormal, areaNormal);
    return {
        origin,
        material,
        outline,
        normal: normalize(areaNormal),
        dualU: scale(cross(edgeV, areaNormal), inverseArea),
        dualV: scale(cross(areaNormal, edgeU), inverseArea),
        min: AXES.map((axis) => Math.min(...corners.map((corner) => corner[axis])) - MIN_DISTANCE),
        max: AXES.map((axis) => Math.max(...corners.map((corner) => corner[axis])) + MIN_DISTANCE),
    };
}

function splitFaces(faces, axis, extent) {
    // Separating the long faces first keeps them from inflating the bounds of the short ones.
    const [longFaces, shortFaces] = partition(faces, (face) => face.max[axis] - face.min[axis] > extent * 0.6);
    if (longFaces.length > 0 && shortFaces.length > 0) {
        return [longFaces, shortFaces];
    }
    const getCenter = (face) => face.min[axis] + face.max[axis];
    const meanCenter = meanBy(faces, getCenter);
    const halves = partition(faces, (face) => getCenter(face) < meanCenter);
    if (halves.every((half) => half.length > 0)) {
        return halves;
    }
    return [faces.slice(0, faces.length >> 1), faces.slice(faces.length >> 1)];
}

function buildNode(faces) {
    const min = AXES.map((axis) => faces.reduce((value, face) => Math.min(value, face.min[axis]), Infinity));
    const max = AXES.map((axis) => faces.reduce((value, face) => Math.max(value, face.max[axis]), -Infinity));
    const bounds = [...min, ...max];
    const axis = maxBy(AXES, (candidate) => max[candidate] - min[candidate]);
    if (faces.length <= MAX_LEAF_SIZE) {
        return { bounds, axis, faces, low: null, high: null };
    }
    const [low, high] = splitFaces(faces, axis, max[axis] - min[axis]).map(buildNode);
    return { bounds, axis, faces: null, low, high };
}

/** Builds the bounding volume hierarchy that `castRay` searches. */
export const buildHierarchy = (faces) => buildNode(faces.map(prepareFace));

function intersectsBounds(bounds, { origin, inverseDirection, distance }) {
    let entry = 0;
    let exit = distance;
    for (let axis = 0; axis < 3; axis += 1) {
        const inverse = inverseDirection[axis];
        const near = (bounds[inverse < 0 ? axis + 3 : axis] - origin[axis]) * inverse;
        const far = (bounds[inverse < 0 ? axis : axis + 3] - origin[axis]) * inverse;
        if (near > entry) {
            entry = near;
        }
        if (far < exit) {
            exit = far;
        }
    }
    return entry <= exit;
}

function isInsideOutline(outline, u, v) {
    if (u < 0 || v < 0 || u > 1 || v > 1) {
        return false;
    }
    if (outline === 'triangle') {
        return u + v <= 1;
    }
    return outline === 'parallelogram' || (u - 0.5) ** 2 + (v - 0.5) ** 2 <= 0.25;
}

function intersectFace(face, ray) {
    const { origin, direction } = ray;
    const { normal, dualU, dualV } = face;
    let x = origin[0] - face.origin[0];
    let y = origin[1] - face.origin[1];
    let z = origin[2] - face.origin[2];
    const distance = -(x * normal[0] + y * normal[1] + z * normal[2]) / dot(direction, normal);
    if (!(distance > MIN_DISTANCE && distance < ray.distance)) {
        return;
    }
    x += direction[0] * distance;
    y += direction[1] * distance;
    z += direction[2] * distance;
    const u = x * dualU[0] + y * dualU[1] + z * dualU[2];
    const v = x * dualV[0] + y * dualV[1] + z * dualV[2];
    if (!isInsideOutline(face.outline, u, v)) {
        return;
    }
    ray.distance = distance;
    ray.face = face;
}

function visitNode(node, ray) {
    if (!intersectsBounds(node.bounds, ray)) {
        return;
    }
    if (node.faces) {
        for (const face of node.faces) {
            intersectFace(face, ray);
        }
        return;
    }
    const isAscending = ray.direction[node.axis] > 0;
    visitNode(isAscending ? node.low : node.high, ray);
    visitNode(isAscending ? node.high : node.low, ray);
}

/** Returns `{face, distance}` of the nearest intersection; `face` is null when the ray reaches the sky. */
export function castRay(hierarchy, origin, direction) {
    const inverseDirection = [1 / direction[0], 1 / direction[1], 1 / direction[2]];
    const ray = { origin, direction, inverseDirection, distance: Infinity, face: null };
    visitNode(hierarchy, ray);
    return ray;
}
