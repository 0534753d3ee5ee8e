const LONG_PRESS_DURATION_MS = 500;

function hasScrollingDisabled(element) {
    return (
        Boolean(element) &&
        (getComputedStyle(element).touchAction === 'none' || hasScrollingDisabled(element.parentElement))
    );
}

/** Gives a long press on a tile the two effects that it has on iOS: it is not also a tap, and it stops scrolling. */
export function emulateLongPress() {
    let tilePressTime = Infinity;
    let isLongPress = false;

    function recordPress({ target, timeStamp }) {
        tilePressTime = target.closest('[data-testid^="tile-"]') ? timeStamp : Infinity;
    }

    addEventListener('pointerdown', recordPress, true);
    addEventListener(
        'pointerup',
        (event) => (isLongPress = event.timeStamp - tilePressTime >= LONG_PRESS_DURATION_MS),
        true,
    );
    addEventListener('click', (event) => isLongPress && event.detail > 0 && event.stopPropagation(), true);
    // A browser reads `touch-action`, which is what scrollEnabled={false} sets, only when a touch starts.
    addEventListener(
        'touchmove',
        (event) => event.cancelable && hasScrollingDisabled(event.target) && event.preventDefault(),
        { passive: false },
    );
}
