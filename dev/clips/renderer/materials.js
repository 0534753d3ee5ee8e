import { colord } from 'colord';
import { getFraction, hashCell, sampleFractalNoise, sampleNoise } from './noise';
import { interpolate, scale } from './vectors';

function toLinearColor(hex) {
    const { r, g, b } = colord(hex).toRgb();
    return [r, g, b].map((channel) => (channel / 255) ** 2.2);
}

/** `getShade(point)` multiplies the colour; `sway` is how far the wind moves the surface, in metres. */
export function createMaterial(hex, { getShade = () => 1, sway = 0, reflectance = 0, emission = 0 } = {}) {
    const color = toLinearColor(hex);
    return { getColor: (point) => scale(color, getShade(point)), sway, reflectance, emission };
}

/** Shades staggered units (bricks, pavers, planks). `u` and `v` count units; the joints are fractions of a unit. */
function shadeCourses(u, v, jointU, jointV) {
    const row = Math.floor(v);
    const staggeredU = u + row * 0.43;
    if (getFraction(staggeredU) < jointU || getFraction(v) < jointV) {
        return 0.36;
    }
    return 0.74 + 0.42 * hashCell(Math.floor(staggeredU), row);
}

export const createSiding = (hex) =>
    createMaterial(hex, { getShade: ([, y]) => (getFraction(y / 0.17) > 0.88 ? 0.5 : 1) });

const createLeaves = (hexColors) => hexColors.map((hex) => createMaterial(hex, { sway: 0.05 }));

const DARK_GRASS = toLinearColor('#4a7030');
const LIGHT_GRASS = toLinearColor('#8ba548');

export const GRASS = {
    ...createMaterial('#4a7030'),
    getColor([x, , z]) {
        const mowingStripe = 0.08 * Math.tanh(4 * Math.sin(x * 4));
        const color = interpolate(DARK_GRASS, LIGHT_GRASS, sampleFractalNoise(x * 0.9, z * 0.9) + mowingStripe);
        return scale(color, 0.45 + 1.05 * sampleFractalNoise(x * 22, z * 14));
    },
};

export const DECKING = createMaterial('#ab8564', {
    getShade: ([x, , z]) => shadeCourses(x / 2.6, z / 0.14, 0.003, 0.07) * (0.8 + 0.35 * sampleNoise(x * 3, z * 80)),
});
export const PAVERS = createMaterial('#aaa096', {
    getShade: ([x, , z]) => shadeCourses(x / 0.36, z / 0.22, 0.04, 0.07) * (0.75 + 0.45 * sampleFractalNoise(x, z)),
});
export const FLAGSTONES = createMaterial('#c2b6a3', {
    getShade: ([x, , z]) =>
        shadeCourses(x / 0.8, z / 0.55, 0.025, 0.04) * (0.8 + 0.35 * sampleFractalNoise(x * 5, z * 5)),
});
export const BRICKS = createMaterial('#a1634c', {
    getShade: ([x, y, z]) => shadeCourses((x + z) / 0.23, y / 0.08, 0.05, 0.14),
});
export const SHINGLES = createMaterial('#595b63', {
    getShade: ([x, y, z]) => shadeCourses((x + z) / 0.4, y / 0.13, 0.03, 0.16),
});
export const ASPHALT = createMaterial('#6b6b6f', { getShade: ([x, , z]) => 0.8 + 0.4 * sampleFractalNoise(x, z * 3) });
export const MULCH = createMaterial('#4b382b', { getShade: ([x, , z]) => 0.4 + 1.2 * sampleNoise(x * 35, z * 35) });
export const BARK = createMaterial('#64523f', { getShade: ([x, y, z]) => 0.5 + sampleNoise((x + z) * 30, y * 4) });
export const TIMBER = createMaterial('#a67c52', {
    getShade: ([x, y, z]) => 0.7 + 0.5 * sampleNoise((x + z) * 7, y * 1.5),
});
export const WHITE_PAINT = createMaterial('#eeebe4');
export const IRON = createMaterial('#24262a');
export const BRASS = createMaterial('#d4a94e', { reflectance: 0.15 });
export const TERRACOTTA = createMaterial('#bb6f4a');
export const GLASS = createMaterial('#1c242b', { reflectance: 0.3 });
export const LAMP_GLASS = createMaterial('#ffd08a', { emission: 2.2 });

export const DARK_LEAVES = createLeaves(['#355a2c', '#446b31', '#587d38']);
export const LIGHT_LEAVES = createLeaves(['#668c35', '#83a342', '#a0b552']);
export const MAPLE_LEAVES = createLeaves(['#8e3528', '#ab4a2c', '#c2683a']);
export const BLOSSOMS = createLeaves(['#f2bfd0', '#e79fba', '#fadfe6']);
export const BLUE_PETALS = createLeaves(['#8d8fe0', '#a99ce8', '#7f73cf']);
export const WHITE_PETALS = createLeaves(['#f7f4e8', '#ecefd6']);
export const RED_PETALS = createLeaves(['#e2475a', '#f06c7c']);
export const YELLOW_PETALS = createLeaves(['#f5c842', '#f0a93a']);
