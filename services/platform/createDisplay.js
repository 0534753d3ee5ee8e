import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

const KEEP_AWAKE_TAG = 'panel';
const ORIENTATION_LOCKS = { landscape: OrientationLock.LANDSCAPE, portrait: OrientationLock.PORTRAIT_UP };

/** The screen. A brightness is from 0 to 1, and an orientation is 'landscape' or 'portrait'. */
export function createDisplay() {
    return {
        getBrightness: () => Brightness.getBrightnessAsync(),
        setBrightness: (brightness) => Brightness.setBrightnessAsync(brightness),
        setKeepAwake: (isOn) => (isOn ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG)),
        lockOrientation: (orientation) => lockAsync(ORIENTATION_LOCKS[orientation]),
    };
}
