import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { openHomeFeed, openRtspFeed } from '../services/openFeed';

const INITIAL_STATE = { status: 'connecting' };

/** Opens the feed when React subscribes and closes it when React unsubscribes, so rendering opens nothing. */
function createFeedSubscription(openFeed) {
    let feed = null;
    return {
        getState: () => feed?.getState() ?? INITIAL_STATE,
        applyOptions: (options) => feed?.applyOptions(options),
        retry: () => feed?.retry(),
        subscribe(listener) {
            feed = openFeed();
            const unsubscribe = feed?.subscribe(listener);
            return () => {
                unsubscribe?.();
                feed?.close();
                feed = null;
            };
        },
    };
}

/** Connects to `source` (see useCameraSource) while mounted. Returns the feed's state and `retry`. */
export default function useCameraFeed({ camera, device }, { demand, audioMode = 'muted' }) {
    const { cameraStream, home } = useServices();
    const deviceId = device?.id;
    const subscription = useMemo(
        () =>
            createFeedSubscription(() => {
                if (camera) {
                    return openRtspFeed(cameraStream, camera);
                }
                return deviceId ? openHomeFeed(home, deviceId) : null;
            }),
        [camera, cameraStream, deviceId, home],
    );
    const state = useSyncExternalStore(subscription.subscribe, subscription.getState);

    useEffect(() => {
        subscription.applyOptions({ demand, audioMode });
    }, [subscription, demand, audioMode]);

    return { ...state, retry: subscription.retry };
}
