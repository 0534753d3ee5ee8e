import clamp from 'lodash/clamp';

import { dimPanel } from '../../stores/displayStore';

const STORAGE_KEY = 'standIn.brightness';
const INITIAL_BRIGHTNESS = 0.8;

/** Shows a brightness below the initial one as a black layer over the page. As on a device, it outlasts the app. */
function createPageBacklight() {
    const layer = document.createElement('div');
    layer.style.cssText = 'position: fixed; inset: 0; z-index: 9999; background: black; pointer-events: none';

    const getBrightness = () => Number(localStorage.getItem(STORAGE_KEY) ?? INITIAL_BRIGHTNESS);
    function setBrightness(brightness) {
        localStorage.setItem(STORAGE_KEY, brightness);
        layer.hidden = brightness >= INITIAL_BRIGHTNESS;
        layer.style.opacity = INITIAL_BRIGHTNESS - brightness;
    }

    setBrightness(getBrightness());
    document.body.append(layer);
    return { getBrightness, setBrightness };
}

export function createDisplayStandIn({ backlight = createPageBacklight() }) {
    let isKeptAwake = false;
    let orientation = null;

    return {
        getBrightness: async () => backlight.getBrightness(),
        setBrightness: async (brightness) => backlight.setBrightness(clamp(brightness, 0, 1)),
        async setKeepAwake(isOn) {
            isKeptAwake = isOn;
        },
        async lockOrientation(nextOrientation) {
            orientation = nextOrientation;
        },
        controls: { ...backlight, dimPanel, isKeptAwake: () => isKeptAwake, getOrientation: () => orientation },
        debugActions: [{ label: 'Dim now', run: dimPanel }],
    };
}
