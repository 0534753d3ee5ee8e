import memoize from 'lodash/memoize';

import { createHomeCameraSession } from './createHomeCameraSession';

// A feed is `{ getState, subscribe, applyOptions({ demand, audioMode }), retry, close }` for either kind of camera.
// `audioMode` is 'muted', 'listen' or 'talk'.

const IDLE_OPTIONS = { demand: 'idle', audioMode: 'muted' };

const getSessionLookup = memoize((home) =>
    memoize((cameraId) => ({ session: createHomeCameraSession(home, cameraId), consumers: new Set() })),
);

/** The feeds of one home camera share a session, which follows the most demanding of them. */
export function openHomeFeed(home, cameraId) {
    const { session, consumers } = getSessionLookup(home)(cameraId);
    const consumer = { ...IDLE_OPTIONS };
    consumers.add(consumer);

    function applyConsumers() {
        const findHighest = (key, values) =>
            values.find((value) => [...consumers].some((options) => options[key] === value)) ?? IDLE_OPTIONS[key];
        session.applyOptions({
            demand: findHighest('demand', ['play', 'snapshot']),
            audioMode: findHighest('audioMode', ['talk', 'listen']),
        });
    }

    return {
        ...session,
        applyOptions(options) {
            Object.assign(consumer, options);
            applyConsumers();
        },
        close() {
            consumers.delete(consumer);
            applyConsumers();
        },
    };
}

/** An RTSP camera has no snapshots, so any demand but 'idle' plays it. */
export function openRtspFeed(cameraStream, camera) {
    const handle = cameraStream.openStream(camera, { demand: 'idle' });
    return {
        ...handle,
        applyOptions({ demand, audioMode }) {
            handle.setDemand(demand === 'idle' ? 'idle' : 'play');
            handle.setMuted(audioMode === 'muted');
        },
    };
}
