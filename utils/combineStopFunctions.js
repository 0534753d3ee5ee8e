/** Returns one function that calls each of `stopFunctions` in order, skipping those that are undefined. */
export function combineStopFunctions(stopFunctions) {
    return () => stopFunctions.forEach((stop) => stop?.());
}
