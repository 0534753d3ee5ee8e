/** Advances Jest's fake timers, and runs the promise callbacks that they trigger. */
export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
