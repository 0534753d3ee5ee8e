import { installNativeNetwork } from '../../support/nativeNetwork';

// The library looks up its native module on import.
const emitState = installNativeNetwork();
const { createNetwork } = require('../../../services/platform/createNetwork');

// Both entries use this adapter, because expo-network also runs in a browser.
describe('network', () => {
    const listener = jest.fn();
    let unsubscribe;

    beforeEach(() => {
        listener.mockClear();
        unsubscribe = createNetwork().onReconnect(listener);
    });

    afterEach(() => unsubscribe());

    test('joining a network is reported', () => {
        emitState({ type: 'WIFI', isConnected: true });
        expect(listener).toHaveBeenCalledTimes(1);
    });

    test('losing the network is not reported', () => {
        emitState({ type: 'NONE', isConnected: false });
        expect(listener).not.toHaveBeenCalled();
    });

    test('nothing is reported after unsubscribing', () => {
        unsubscribe();
        emitState({ type: 'WIFI', isConnected: true });
        expect(listener).not.toHaveBeenCalled();
    });
});
