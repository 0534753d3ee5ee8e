import { addNetworkStateListener } from 'expo-network';

export function createNetwork() {
    return {
        /** Calls `listener` when the device joins a network or changes to another. Returns an unsubscribe function. */
        onReconnect(listener) {
            const subscription = addNetworkStateListener(({ isConnected }) => {
                if (isConnected) {
                    listener();
                }
            });
            return () => subscription.remove();
        },
    };
}
