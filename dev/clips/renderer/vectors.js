export const add = (a, b) => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
export const subtract = (a, b) => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
export const multiply = (a, b) => [a[0] * b[0], a[1] * b[1], a[2] * b[2]];
export const scale = (a, factor) => [a[0] * factor, a[1] * factor, a[2] * factor];
export const addScaled = (a, b, factor) => [a[0] + b[0] * factor, a[1] + b[1] * factor, a[2] + b[2] * factor];
export const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const cross = (a, b) => [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
export const normalize = (a) => scale(a, 1 / Math.sqrt(dot(a, a)));
export const interpolate = (a, b, fraction) => addScaled(a, subtract(b, a), fraction);

/** Maps `u` and `v` in [0, 1) uniformly onto the unit sphere. */
export function mapToSphere(u, v) {
    const y = 1 - 2 * u;
    const radius = Math.sqrt(1 - y * y);
    return [radius * Math.cos(2 * Math.PI * v), y, radius * Math.sin(2 * Math.PI * v)];
}
