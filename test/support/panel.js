import { callStandIn, expect } from './app';

export const AWAKE_BRIGHTNESS = 0.8;
export const DIM_BRIGHTNESS = 0.1;

export const getButton = (container, name) => container.getByRole('button', { name, exact: true });
export const listWrites = (page) => callStandIn(page, 'home', 'getWrites');
export const setDeviceValue = (page, ...args) => callStandIn(page, 'home', 'setValue', ...args);

export function expectBrightness(page, brightness) {
    return expect.poll(() => callStandIn(page, 'display', 'getBrightness')).toBe(brightness);
}

/** Skips the default dim timeout. `page.clock` must be installed. */
export async function waitUntilDim(page) {
    await page.clock.fastForward(121_000);
    await expectBrightness(page, DIM_BRIGHTNESS);
}

/** Moves the app to the 'background' or makes it 'active', through the page visibility that AppState follows. */
export function setAppState(page, appState) {
    return page.evaluate(
        (value) => {
            Object.defineProperty(document, 'visibilityState', { value, configurable: true });
            document.dispatchEvent(new Event('visibilitychange'));
        },
        appState === 'active' ? 'visible' : 'hidden',
    );
}
