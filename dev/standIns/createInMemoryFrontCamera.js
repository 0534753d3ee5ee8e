import mitt from 'mitt';

const WALL_LUMA = 150;
const PERSON_LUMA = 60;

/** An implementation of modules/presence that films a plain wall. `isAllowed` is the answer to the prompt. */
export function createInMemoryFrontCamera({ isAllowed = true, hasRequestedAccess = true, onAccessRequest } = {}) {
    const emitter = mitt();
    const state = { isAllowed, hasRequestedAccess, isPersonInView: false };
    let frameTimer = null;

    function getAccessStatus() {
        if (!state.hasRequestedAccess) {
            return 'notRequested';
        }
        return state.isAllowed ? 'granted' : 'denied';
    }

    function emitFrame({ width, height }) {
        const getLuma = (_, index) => (state.isPersonInView && index % width < width / 4 ? PERSON_LUMA : WALL_LUMA);
        emitter.emit('onFrame', { luma: Uint8Array.from({ length: width * height }, getLuma) });
    }

    function stopFrames() {
        clearInterval(frameTimer);
        frameTimer = null;
    }

    return {
        addListener(eventName, listener) {
            emitter.on(eventName, listener);
            return { remove: () => emitter.off(eventName, listener) };
        },
        getAccessStatus: async () => getAccessStatus(),
        async requestAccess() {
            state.hasRequestedAccess = true;
            onAccessRequest?.();
            return state.isAllowed;
        },
        async startCapture(options) {
            stopFrames();
            if (getAccessStatus() !== 'granted') {
                throw Object.assign(new Error('Camera access has not been granted'), { code: 'ERR_CAMERA_DENIED' });
            }
            frameTimer = setInterval(() => emitFrame(options), options.intervalMs);
        },
        stopCapture: async () => stopFrames(),
        controls: {
            isCapturing: () => frameTimer !== null,
            /** Moves a person into the camera's view, or out of it. */
            movePerson() {
                state.isPersonInView = !state.isPersonInView;
            },
            setAllowed(isNowAllowed) {
                state.isAllowed = isNowAllowed;
            },
        },
    };
}
