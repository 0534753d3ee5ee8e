import { NullVideoDecoder } from '../../../../dev/node/NullVideoDecoder';
import { createCameraStream } from '../../../../services/camera/createCameraStream';
import { advanceTime } from '../../../support/advanceTime';
import { createMemorySecrets } from '../../../support/createMemorySecrets';
import { CAMERA_URL, createInMemoryCamera } from './inMemoryCamera';

export const CAMERA = { id: 'porch', url: CAMERA_URL, username: '', passwordRef: null };

export const getStatus = (stream) => stream.getState().status;

const openedStreams = [];

afterEach(() => {
    if (openedStreams.length === 0) {
        return;
    }
    openedStreams.splice(0).forEach((stream) => stream.close());
    jest.advanceTimersByTime(0);
});

export class SpiedVideoDecoder extends NullVideoDecoder {
    constructor() {
        super();
        ['configure', 'decode', 'close'].forEach((method) => jest.spyOn(this, method));
    }
}

/** Creates a CameraStream on `createInMemoryCamera(options)`, and installs new fake timers. */
export function createTestCameraStream(options) {
    jest.useFakeTimers({ now: 0 });
    const { platform, ...controls } = createInMemoryCamera(options);
    const secrets = createMemorySecrets();
    const audioPlayer = { configure: jest.fn(), play: jest.fn(), release: jest.fn() };
    const native = { ...platform.native, VideoDecoder: SpiedVideoDecoder, AudioPlayer: jest.fn(() => audioPlayer) };
    const cameraStream = createCameraStream({ ...platform, native, secrets });

    /** Opens a handle, and lets the handshake and the first frame pass. */
    async function openStream(camera = CAMERA, demand = 'play') {
        const stream = cameraStream.openStream(camera, { demand });
        openedStreams.push(stream);
        await advanceTime(10);
        return stream;
    }

    return { ...controls, secrets, audioPlayer, openStream };
}
