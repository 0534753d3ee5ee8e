import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';
import clamp from 'lodash/clamp';

import { getStandInCameras } from '../../support/cameras';

const HOLD_DURATION_MS = 650;
const MOVE_STEP_COUNT = 4;
const MAX_DRAG_DISTANCE = 450;
const GESTURE_WEIGHTS = { tap: 72, doubleTap: 5, drag: 14, hold: 2, holdAndDrag: 2, cancelledDrag: 2, pinch: 3 };
const TEXTS = ['', ' ', '0', '-1', '52,5', '1e99', '2031-02-30', 'Lamp', '%{name} <b>&"', 'مطبخ 💡', 'W'.repeat(300)];

export const EXIT_LABELS = ['Discard', 'Dismiss', 'Cancel', 'Close', 'Done', 'Back'];

const fraction = fc.nat(999).map((value) => value / 1000);
const vector = fc.record({ x: fraction, y: fraction });
const createWeightedChoice = (weights) =>
    fc.oneof(...Object.entries(weights).map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })));

export const touchArbitrary = fc.record({
    gesture: createWeightedChoice(GESTURE_WEIGHTS),
    // Most touches avoid the controls that leave a screen, so that nested sheets are reached.
    scope: createWeightedChoice({ innerControls: 65, allControls: 27, viewport: 8 }),
    targetFraction: fraction,
    position: vector,
    movement: vector,
    textFraction: fraction,
});

const selectItem = (items, itemFraction) => items[Math.floor(itemFraction * items.length)];

/** Returns the item of `controls` that `touch` starts on, or the frame of the whole viewport. */
export function selectTarget({ scope, targetFraction }, controls, viewport) {
    const innerControls = controls.filter(({ label }) => !EXIT_LABELS.includes(label));
    const candidates = { innerControls, allControls: controls, viewport: [] }[scope];
    return selectItem(candidates, targetFraction) ?? { x: 0, y: 0, ...viewport, label: 'viewport' };
}

/** Resolves to `performTouch(touch, target)`, which sends real touch events and types into a tapped text field. */
export async function createTouchPerformer(page) {
    const session = await page.context().newCDPSession(page);
    // Without an earlier entry, Chromium's back swipe cannot leave the app.
    await session.send('Page.resetNavigationHistory');
    const { width, height } = page.viewportSize();
    const texts = [...TEXTS, ...Object.values(getStandInCameras()).map(({ url }) => url)];

    function dispatchTouch(type, points = []) {
        const touchPoints = points.map(({ x, y }, id) => ({
            id,
            x: clamp(x, 1, width - 1),
            y: clamp(y, 1, height - 1),
        }));
        return session.send('Input.dispatchTouchEvent', { type, touchPoints });
    }

    async function performGesture(gesture, start, offset) {
        function getPoints(progress) {
            const [x, y] = [offset.x * progress, offset.y * progress];
            const secondFinger = { x: start.x - offset.x / 2 - x, y: start.y - offset.y / 2 - y };
            return [{ x: start.x + x, y: start.y + y }, ...(gesture === 'pinch' ? [secondFinger] : [])];
        }
        if (gesture === 'tap') {
            await Promise.all([dispatchTouch('touchStart', [start]), dispatchTouch('touchEnd')]);
            return;
        }
        await dispatchTouch('touchStart', getPoints(0));
        if (['hold', 'holdAndDrag'].includes(gesture)) {
            await sleep(HOLD_DURATION_MS);
        }
        if (['drag', 'holdAndDrag', 'cancelledDrag', 'pinch'].includes(gesture)) {
            for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
                await dispatchTouch('touchMove', getPoints(step / MOVE_STEP_COUNT));
            }
        }
        await dispatchTouch(gesture === 'cancelledDrag' ? 'touchCancel' : 'touchEnd');
        if (gesture === 'doubleTap') {
            await performGesture('tap', start, offset);
        }
    }

    return async function performTouch({ gesture, position, movement, textFraction }, target) {
        const start = { x: target.x + position.x * target.width, y: target.y + position.y * target.height };
        const offset = { x: (2 * movement.x - 1) * MAX_DRAG_DISTANCE, y: (2 * movement.y - 1) * MAX_DRAG_DISTANCE };
        await performGesture(gesture, start, offset);
        if (gesture === 'tap' && target.isTextField) {
            // The text replaces the field's content, so a stream URL is always that of a stand-in camera.
            await page.keyboard.press('ControlOrMeta+A');
            await page.keyboard.press('Backspace');
            await page.keyboard.insertText(selectItem(texts, textFraction));
        }
    };
}
