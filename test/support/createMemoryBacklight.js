export function createMemoryBacklight(initialBrightness) {
    let brightness = initialBrightness;
    return {
        getBrightness: () => brightness,
        setBrightness(nextBrightness) {
            brightness = nextBrightness;
        },
    };
}
