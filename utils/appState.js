import { AppState } from 'react-native';

/** Calls `listener(state)` with 'active', 'inactive' or 'background' on each change. Returns an unsubscribe function. */
export function subscribeToAppState(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
}

function subscribeToTransition(targetState, listener) {
    return subscribeToAppState((state) => {
        if (state === targetState) {
            listener();
        }
    });
}

export function subscribeToForeground(listener) {
    return subscribeToTransition('active', listener);
}

export function subscribeToBackground(listener) {
    return subscribeToTransition('background', listener);
}
