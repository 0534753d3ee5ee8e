import mitt from 'mitt';
import { create } from 'zustand';

export const useDisplayStore = create(() => ({ isDimmed: false }));

// A touch is an event and not state, so it renders nothing.
const emitter = mitt();
const awakeHolds = new Set();

export function recordTouch() {
    emitter.emit('touch');
}

/**
 * Calls `onIdle` each time `timeoutMs` pass without a touch. With `restartsOnWake`, wakePanel and the release of a
 * hold restart the timer too. Returns a stop function.
 */
export function startIdleTimer(timeoutMs, onIdle, { restartsOnWake = false } = {}) {
    const eventName = restartsOnWake ? '*' : 'touch';
    let timer;
    function restartTimer() {
        clearTimeout(timer);
        timer = setTimeout(onIdle, timeoutMs);
    }
    restartTimer();
    emitter.on(eventName, restartTimer);
    return () => {
        clearTimeout(timer);
        emitter.off(eventName, restartTimer);
    };
}

function setDimmed(isDimmed) {
    if (useDisplayStore.getState().isDimmed !== isDimmed) {
        useDisplayStore.setState({ isDimmed });
    }
}

export function wakePanel() {
    setDimmed(false);
    emitter.emit('wake');
}

/** Dims the panel, unless holdPanelAwake is in effect. */
export function dimPanel() {
    if (awakeHolds.size === 0) {
        setDimmed(true);
    }
}

/** Wakes the panel and prevents dimming until the returned function is called. */
export function holdPanelAwake() {
    function releaseHold() {
        if (awakeHolds.delete(releaseHold)) {
            emitter.emit('wake');
        }
    }
    awakeHolds.add(releaseHold);
    wakePanel();
    return releaseHold;
}
