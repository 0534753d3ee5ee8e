import { findLayoutViolation } from '../../stores/layoutValidation';
import { callStandIn, readStoredConfig } from '../support/app';
import { PHONE, TABLET } from '../support/browser';
import { createTouchPerformer, EXIT_LABELS, selectTarget, touchArbitrary } from './support/randomTouches';
import { inspectScreen } from './support/screenProbe';
import {
    addStyleSheet,
    disablePainting,
    expect,
    printFigures,
    sampleValues,
    selectSize,
    test,
} from './support/soakTest';
import { START_SCREENS } from './support/startScreens';

const TOUCHES_PER_RING = 190;
const TOUCHES_PER_OVERLAY_CHECK = 50;
const LOGGED_TOUCH_COUNT = 12;
const PICKED_FILE_PATH = 'assets/icon.png';

/** Taps the top overlay's own exit control until no overlay is left, and fails if one stays. */
async function closeOverlays(page) {
    async function closeTopOverlay() {
        const { name, overlayCount, controls } = await page.evaluate(inspectScreen);
        if (overlayCount === 0) {
            return null;
        }
        const exit = EXIT_LABELS.map((label) => controls.findLast((control) => control.label === label)).find(Boolean);
        if (exit) {
            await page.touchscreen.tap(exit.x + exit.width / 2, exit.y + exit.height / 2);
        }
        return name;
    }
    await expect.poll(closeTopOverlay, { message: 'Stuck overlay', intervals: [200], timeout: 30_000 }).toBeNull();
    await expect(page.getByTestId('drop-preview'), 'Stuck drag').toHaveCount(0);
}

/** Performs `touches` and checks the screen after each. Resolves to the names of the screens that were touched. */
async function performTouches(page, touches) {
    const performTouch = await createTouchPerformer(page);
    const screenNames = new Set();
    const log = [];

    async function checkScreen() {
        const { name, controls, faults, overlappingTileIds } = await page.evaluate(inspectScreen);
        const problems = [...faults, ...overlappingTileIds.map((id) => `${id} overlaps another tile`)];
        if (problems.length > 0) {
            throw new Error(problems.join('\n'));
        }
        return { name, controls };
    }

    try {
        for (const touch of touches) {
            const { name, controls } = await checkScreen();
            const target = selectTarget(touch, controls, page.viewportSize());
            screenNames.add(name);
            log.push(`${name}: ${touch.gesture} on "${target.label}"`);
            await performTouch(touch, target);
            if (log.length % TOUCHES_PER_RING === 0) {
                await callStandIn(page, 'notifier', 'emitRing');
            }
            if (log.length % TOUCHES_PER_OVERLAY_CHECK === 0) {
                await closeOverlays(page);
            }
        }
        await checkScreen();
    } catch (cause) {
        const lines = [cause.message, `The last of ${log.length} touches:`, ...log.slice(-LOGGED_TOUCH_COUNT)];
        throw new Error(lines.join('\n'), { cause });
    }
    return [...screenNames];
}

/** Runs in the page. A link opens another app on iOS, and must not replace this one. */
function blockExternalLinks() {
    window.navigation.addEventListener('navigate', (event) => {
        if (new URL(event.destination.url).origin !== location.origin) {
            event.preventDefault();
        }
    });
}

/** Runs in the page. Unlike iOS, a browser scrolls a clipping view to reveal a control of a sheet that is opening. */
function undoClippedScrolling() {
    function resetScrollOffset({ target }) {
        const { overflowY, touchAction } = getComputedStyle(target.scrollingElement ?? target);
        // A ScrollView with scrollEnabled={false} has `touch-action: none`, and the app may scroll it.
        if (overflowY === 'hidden' && touchAction !== 'none') {
            target.scrollTop = 0;
        }
    }
    addEventListener('scroll', resetScrollOffset, true);
}

test.beforeEach(async ({ page }) => {
    page.on('filechooser', (chooser) => chooser.setFiles(PICKED_FILE_PATH));
    await page.addInitScript(blockExternalLinks);
    await page.addInitScript(undoClippedScrolling);
    // An iOS app has no page zoom or history swipe.
    await addStyleSheet(page, 'html { touch-action: pan-x pan-y } * { overscroll-behavior-x: none }');
    await disablePainting(page);
});

Object.entries({ tablet: TABLET, phone: PHONE }).forEach(([formFactor, viewport], formFactorIndex) => {
    test.describe(formFactor, () => {
        test.use({ viewport });

        START_SCREENS.forEach(({ name, touchCount, openScreen, tag }, screenIndex) => {
            test(`random touches from ${name} cause no crash, stuck overlay or overlap`, { tag }, async ({ page }) => {
                const sequenceIndex = formFactorIndex * START_SCREENS.length + screenIndex;
                const touches = sampleValues(
                    touchArbitrary,
                    selectSize({ full: touchCount, short: 60 }),
                    sequenceIndex,
                );
                await openScreen(page);

                const screenNames = await performTouches(page, touches);

                const storedLayouts = (await readStoredConfig(page))?.layouts ?? [];
                expect(storedLayouts.map(findLayoutViolation).filter(Boolean)).toEqual([]);
                printFigures({ touchCount: touches.length, screenNames });
            });
        });
    });
});
