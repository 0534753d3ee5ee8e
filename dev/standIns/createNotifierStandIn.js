import { useHomeStore } from '../../stores/homeStore';

/** A Notifier that rings the home's first doorbell from a debug button. */
export function createNotifierStandIn() {
    const listeners = new Set();

    function emitRing() {
        const doorbell = useHomeStore.getState().devices.find((device) => device.type === 'doorbell');
        listeners.forEach((listener) => listener({ deviceId: doorbell?.id }));
    }

    return {
        onRing(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        controls: { emitRing },
        debugActions: [{ label: 'Ring through Notifier', run: emitRing }],
    };
}
