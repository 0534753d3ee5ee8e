import clamp from 'lodash/clamp';
import { getFraction, hashCell, sampleNoise } from './noise';

const PETAL_COUNT = 9;
const PETAL_COLOR = [252, 222, 226];

function sampleChannel({ width, height, pixels }, x, y, channel) {
    const column = clamp(Math.floor(x), 0, width - 2);
    const row = clamp(Math.floor(y), 0, height - 2);
    const [u, v] = [clamp(x - column, 0, 1), clamp(y - row, 0, 1)];
    const top = (row * width + column) * 3 + channel;
    const bottom = top + width * 3;
    return (
        (pixels[top] * (1 - u) + pixels[top + 3] * u) * (1 - v) +
        (pixels[bottom] * (1 - u) + pixels[bottom + 3] * u) * v
    );
}

function swayFoliage(frame, image, phase) {
    image.sway.forEach((amplitude, pixelIndex) => {
        if (amplitude === 0) {
            return;
        }
        const x = pixelIndex % image.width;
        const y = Math.floor(pixelIndex / image.width);
        const offset = 0.6 * amplitude * Math.sin(2 * Math.PI * (phase + sampleNoise(x / 90, y / 90)));
        for (let channel = 0; channel < 3; channel += 1) {
            frame[pixelIndex * 3 + channel] = sampleChannel(image, x + offset, y + offset * 0.3, channel);
        }
    });
}

/** Draws one petal that drifts across part of the picture, fading in and out so that the loop has no seam. */
function drawPetal(frame, { width, height }, petalIndex, phase) {
    const age = getFraction(phase + petalIndex / PETAL_COUNT);
    const centerX = width * (0.2 + 0.8 * hashCell(petalIndex, 1) - 0.2 * age + 0.012 * Math.sin(age * 13));
    const centerY = height * (0.1 + 0.45 * hashCell(petalIndex, 2) + 0.35 * age);
    const radiusX = width * (0.003 + 0.002 * hashCell(petalIndex, 3));
    const radiusY = radiusX * (0.65 + 0.3 * Math.sin(age * 25));
    const opacity = Math.min(1, 3 * Math.sin(Math.PI * age));
    for (let y = Math.floor(centerY - radiusY); y <= centerY + radiusY; y += 1) {
        for (let x = Math.max(0, Math.floor(centerX - radiusX)); x <= Math.min(width - 1, centerX + radiusX); x += 1) {
            const distance = Math.hypot((x - centerX) / radiusX, (y - centerY) / radiusY);
            const alpha = opacity * clamp(2 * (1 - distance), 0, 1);
            PETAL_COLOR.forEach((value, channel) => {
                const index = (y * width + x) * 3 + channel;
                frame[index] += (value - frame[index]) * alpha;
            });
        }
    }
}

/** Returns the RGB pixels of a rendered `image` at `phase` (0 to 1) of a seamless loop of wind. */
export function animateFrame(image, phase) {
    const frame = image.pixels.slice();
    swayFoliage(frame, image, phase);
    for (let petalIndex = 0; petalIndex < PETAL_COUNT; petalIndex += 1) {
        drawPetal(frame, image, petalIndex, phase);
    }
    return frame;
}
