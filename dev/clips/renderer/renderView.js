import times from 'lodash/times';
import { getFraction, hashCell } from './noise';
import { traceSample } from './traceSample';
import { add, addScaled, cross, mapToSphere, multiply, normalize, scale, subtract } from './vectors';

const DENOISE_RADIUS = 4;
const BARREL_DISTORTION = 0.07;
// Irrational steps spread a pixel's samples evenly: two dimensions for the pixel, two for the bounce.
const SAMPLE_STEPS = [0.4142136, 0.7320508, 0.7548777, 0.5698403];

function createLens({ position, target, fieldOfView }, width, height) {
    const forward = normalize(subtract(target, position));
    const right = normalize(cross(forward, [0, 1, 0]));
    const down = cross(forward, right);
    const focalLength = width / 2 / Math.tan((fieldOfView * Math.PI) / 360);
    const getDirection = (x, y) => {
        const u = (x - width / 2) / focalLength;
        const v = (y - height / 2) / focalLength;
        const distortion = 1 + BARREL_DISTORTION * (u * u + v * v);
        return normalize(addScaled(addScaled(forward, right, u * distortion), down, v * distortion));
    };
    return { focalLength, getDirection };
}

/** Compresses a linear channel with a filmic curve and encodes it as an sRGB byte. */
function toneMap(value) {
    const compressed = (value * (2.51 * value + 0.1)) / (value * (2.43 * value + 0.9) + 0.2);
    return 255 * compressed ** (1 / 2.2);
}

const averageVectors = (vectors) => scale(vectors.reduce(add), 1 / vectors.length);

function averageSamples(samples) {
    return {
        color: averageVectors(samples.map((sample) => sample.color)),
        albedo: averageVectors(samples.map((sample) => sample.albedo)),
        bounceLight: averageVectors(samples.map((sample) => sample.bounceLight)),
        sway: samples.reduce((total, sample) => total + sample.sway, 0) / samples.length,
        face: samples[0].face,
    };
}

/** Replaces a pixel's bounce light by the mean over its neighbours on the same face, which keeps textures sharp. */
function denoisePixel(tracedPixels, pixelIndex, width) {
    const { color, albedo, bounceLight, face } = tracedPixels[pixelIndex];
    const neighborLights = [];
    for (let row = -DENOISE_RADIUS; row <= DENOISE_RADIUS; row += 1) {
        for (let column = -DENOISE_RADIUS; column <= DENOISE_RADIUS; column += 1) {
            const neighbor = tracedPixels[pixelIndex + row * width + column];
            if (neighbor?.face === face) {
                neighborLights.push(neighbor.bounceLight);
            }
        }
    }
    return add(color, multiply(albedo, subtract(averageVectors(neighborLights), bounceLight)));
}

/** Path-traces one view. Returns RGB `pixels`, and `sway`: how many pixels the wind moves each pixel. */
export function renderView(hierarchy, view, { width, height, sampleCount }) {
    const lens = createLens(view, width, height);
    const tracedPixels = times(width * height, (pixelIndex) => {
        const samples = times(sampleCount, (sampleIndex) => {
            const [x, y, u, v] = SAMPLE_STEPS.map((step, dimension) =>
                getFraction(hashCell(pixelIndex, dimension) + sampleIndex * step),
            );
            const direction = lens.getDirection((pixelIndex % width) + x, Math.floor(pixelIndex / width) + y);
            return traceSample(hierarchy, view, direction, mapToSphere(u, v));
        });
        return averageSamples(samples);
    });
    const channels = tracedPixels.flatMap((_, pixelIndex) => denoisePixel(tracedPixels, pixelIndex, width));
    return {
        width,
        height,
        pixels: Uint8ClampedArray.from(channels, (value) => toneMap(Math.max(0, value) * view.exposure)),
        sway: Float32Array.from(tracedPixels, (pixel) => pixel.sway * lens.focalLength),
    };
}
