/**
 * A deadline that is cheap to extend for every frame, because extending it does not replace the timer.
 * @returns {{restart: (timeoutMs: number) => void, stop: () => void, isRunning: () => boolean}}
 */
export function createWatchdog(onTimeout) {
    let timer = null;
    let timerTime = 0;
    let deadline = 0;

    function startTimer() {
        clearTimeout(timer);
        timerTime = deadline;
        timer = setTimeout(handleTimer, deadline - performance.now());
    }

    function handleTimer() {
        timer = null;
        if (deadline > timerTime) {
            startTimer();
        } else {
            onTimeout();
        }
    }

    function restart(timeoutMs) {
        deadline = performance.now() + timeoutMs;
        if (timer === null || deadline < timerTime) {
            startTimer();
        }
    }

    function stop() {
        clearTimeout(timer);
        timer = null;
    }

    return { restart, stop, isRunning: () => timer !== null };
}
