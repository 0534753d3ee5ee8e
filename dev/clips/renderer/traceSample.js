import clamp from 'lodash/clamp';
import { castRay } from './boundingVolumes';
import { sampleFractalNoise } from './noise';
import { addScaled, dot, interpolate, multiply, normalize, scale } from './vectors';

const SUN_COLOR = [3.1, 2.4, 1.6];
const SUN_ANGULAR_RADIUS = 0.014;
const SKY_LIGHT = [0.62, 0.72, 0.92];
const AMBIENT_LIGHT = [0.42, 0.42, 0.42];
const HORIZON_COLOR = [0.95, 0.92, 0.88];
const ZENITH_COLOR = [0.13, 0.33, 0.85];
const CLOUD_COLOR = [1.5, 1.35, 1.2];
const HAZE_PER_METRE = 0.0016;
const LEAF_TRANSLUCENCY = 0.5;

function getSkyColor([x, y, z]) {
    const elevation = Math.max(y, 0);
    const clearSky = interpolate(HORIZON_COLOR, ZENITH_COLOR, Math.min(1, 1.5 * Math.sqrt(elevation)));
    const cloudNoise = sampleFractalNoise((1.6 * x) / (elevation + 0.15), (1.6 * z) / (elevation + 0.15));
    return interpolate(clearSky, CLOUD_COLOR, clamp((cloudNoise - 0.5) * 4, 0, 1) ** 2);
}

function getSurface({ origin, direction, distance, face }) {
    const point = addScaled(origin, direction, distance);
    const normal = dot(face.normal, direction) > 0 ? scale(face.normal, -1) : face.normal;
    return { point, normal, material: face.material, color: face.material.getColor(point) };
}

function traceSunlight(hierarchy, { point, normal, material }, sunDirection) {
    const cosine = dot(normal, sunDirection);
    const isBacklitLeaf = cosine < 0 && material.sway > 0;
    const intensity = isBacklitLeaf ? -cosine * LEAF_TRANSLUCENCY : cosine;
    return intensity > 0 && !castRay(hierarchy, point, sunDirection).face ? intensity : 0;
}

function traceBounce(hierarchy, origin, direction, sunDirection) {
    const ray = castRay(hierarchy, origin, direction);
    if (!ray.face) {
        return SKY_LIGHT;
    }
    const surface = getSurface(ray);
    const intensity = traceSunlight(hierarchy, surface, sunDirection);
    return multiply(surface.color, addScaled(AMBIENT_LIGHT, SUN_COLOR, intensity));
}

/** Returns the `color` seen along `direction`, with the `albedo` and `bounceLight` whose product is its noisy part. */
export function traceSample(hierarchy, view, direction, scatter) {
    const ray = castRay(hierarchy, view.position, direction);
    if (!ray.face) {
        return { color: getSkyColor(direction), albedo: [0, 0, 0], bounceLight: SKY_LIGHT, sway: 0, face: null };
    }
    const surface = getSurface(ray);
    const { point, normal, material } = surface;
    const sunDirection = normalize(addScaled(normalize(view.sunDirection), scatter, SUN_ANGULAR_RADIUS));
    const intensity = traceSunlight(hierarchy, surface, sunDirection);
    const bounceLight = traceBounce(hierarchy, point, normalize(addScaled(normal, scatter, 0.999)), sunDirection);
    let color = multiply(surface.color, addScaled(bounceLight, SUN_COLOR, intensity));
    color = addScaled(color, surface.color, material.emission);
    if (material.reflectance > 0) {
        const reflection = addScaled(direction, normal, -2 * dot(direction, normal));
        color = addScaled(color, traceBounce(hierarchy, point, reflection, sunDirection), material.reflectance);
    }
    const haze = 1 - Math.exp(-ray.distance * HAZE_PER_METRE);
    const sway = material.sway / Math.max(ray.distance, 9);
    return { color: interpolate(color, HORIZON_COLOR, haze), albedo: surface.color, bounceLight, sway, face: ray.face };
}
