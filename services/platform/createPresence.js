import { reportError } from '../../utils/errorReporting';
import { detectMotion } from './frameMotion';

const CAPTURE_OPTIONS = { width: 32, height: 24, intervalMs: 500 };
/** The screen's own dimming and the camera's auto exposure change this many frames after the start. */
export const SETTLING_FRAME_COUNT = 4;

/** Detects motion with the front camera. `native` is the default export of modules/presence. */
export function createPresence(native) {
    return {
        /** Resolves to 'notRequested', 'granted' or 'denied'. */
        getAccessStatus: () => native.getAccessStatus(),

        /** Raises the permission prompt if it has not been answered. Resolves to whether access is granted. */
        requestAccess: () => native.requestAccess(),

        /**
         * Runs the camera until the returned function is called. `onReady` is called once frames are being compared,
         * and `onMotion` for each frame that differs from the previous one, which is the only frame held in memory.
         */
        watchMotion({ onReady, onMotion }) {
            let frameCount = 0;
            let previousFrame = null;

            const subscription = native.addListener('onFrame', ({ luma }) => {
                frameCount += 1;
                if (frameCount === SETTLING_FRAME_COUNT) {
                    onReady();
                } else if (frameCount > SETTLING_FRAME_COUNT && detectMotion(previousFrame, luma)) {
                    onMotion();
                }
                previousFrame = luma;
            });
            native.startCapture(CAPTURE_OPTIONS).catch(reportError);

            return () => {
                subscription.remove();
                native.stopCapture().catch(reportError);
            };
        },
    };
}
