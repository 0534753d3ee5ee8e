/** Registers the native half of expo-network. Returns a function that reports a new network state. */
export function installNativeNetwork() {
    const emitter = new globalThis.expo.EventEmitter();
    globalThis.expo.modules.ExpoNetwork = {
        addListener: (eventName, listener) => emitter.addListener(eventName, listener),
    };
    return (state) => emitter.emit('onNetworkStateChanged', state);
}
