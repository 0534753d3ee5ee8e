const createKeyframes = (degrees) => ({
    from: { transform: [{ rotate: `${-degrees}deg` }] },
    to: { transform: [{ rotate: `${degrees}deg` }] },
});

// A larger tile turns less, so that its corners travel about as far as those of a small one.
const KEYFRAMES_BY_SIZE = [
    { maxSize: 200, keyframes: createKeyframes(1) },
    { maxSize: 400, keyframes: createKeyframes(0.5) },
    { maxSize: Infinity, keyframes: createKeyframes(0.22) },
];

/** Returns the Reanimated CSS animation of a tile in Edit mode. The duration varies, so tiles stay out of phase. */
export function getJiggleStyle({ tile, width, height }) {
    return {
        animationName: KEYFRAMES_BY_SIZE.find(({ maxSize }) => Math.max(width, height) <= maxSize).keyframes,
        animationDuration: 140 + (tile.id.charCodeAt(tile.id.length - 1) % 8) * 5,
        animationDirection: 'alternate',
        animationIterationCount: 'infinite',
        animationTimingFunction: 'ease-in-out',
    };
}
