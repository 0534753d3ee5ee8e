import uniqueId from 'lodash/uniqueId';

import { createCameraStream } from '../../services/camera/createCameraStream';
import { nodePlatform } from './nodeSockets';
import { NullVideoDecoder } from './NullVideoDecoder';

const cameraStream = createCameraStream({
    ...nodePlatform,
    native: { ...nodePlatform.native, VideoDecoder: NullVideoDecoder },
});

/** Opens a stream handle with its own connection to `url`, which needs no login. */
export function openNodeStream(url) {
    return cameraStream.openStream({ id: uniqueId(), url, username: '', password: '' });
}

/** Resolves to a stream handle's state once it has `status`. */
export function waitForStatus(stream, status) {
    return new Promise((resolve) => {
        const unsubscribe = stream.subscribe(checkStatus);

        function checkStatus() {
            if (stream.getState().status !== status) {
                return;
            }
            unsubscribe();
            resolve(stream.getState());
        }

        checkStatus();
    });
}
