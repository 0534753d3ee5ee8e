const listeners = new Set();

/** Records an unexpected error that the app recovered from. */
export function reportError(error) {
    console.warn(error);
    listeners.forEach((listener) => listener(error));
}

/** Calls `listener` with each reported error. Returns an unsubscribe function. */
export function subscribeToErrors(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
}
