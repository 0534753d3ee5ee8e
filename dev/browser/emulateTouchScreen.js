const TAP_TOLERANCE = 8;

/** Removes what a mouse does and a finger does not: selecting text, dragging images and clicking after a drag. */
export function emulateTouchScreen() {
    let startPoint;
    let hasMoved = false;

    document.body.style.userSelect = 'none';
    // A sideways swipe on a trackpad would otherwise go back in the browser's history.
    document.documentElement.style.overscrollBehavior = 'none';
    addEventListener('dragstart', (event) => event.preventDefault());
    addEventListener('pointerdown', (event) => (startPoint = event), true);
    addEventListener(
        'pointerup',
        (event) => (hasMoved = Math.hypot(event.x - startPoint?.x, event.y - startPoint?.y) > TAP_TOLERANCE),
        true,
    );
    addEventListener('click', (event) => hasMoved && event.detail > 0 && event.stopPropagation(), true);
}
