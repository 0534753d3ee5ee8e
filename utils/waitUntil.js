/**
 * Resolves to true once `isSatisfied()` holds, or to false after `timeoutMs`. The condition is checked at once and at
 * each event of `subscribe(listener)`, which returns an unsubscribe function.
 */
export function waitUntil(isSatisfied, { subscribe, timeoutMs }) {
    return new Promise((resolve) => {
        const timer = setTimeout(() => finishWait(false), timeoutMs);
        const unsubscribe = subscribe(checkCondition);
        checkCondition();

        function checkCondition() {
            if (isSatisfied()) {
                finishWait(true);
            }
        }

        function finishWait(result) {
            clearTimeout(timer);
            unsubscribe();
            resolve(result);
        }
    });
}
