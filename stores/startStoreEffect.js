import { shallow } from 'zustand/vanilla/shallow';

/**
 * Calls `runEffect(selectValue(...states))` now, and again whenever a change in `stores` gives a value that is not
 * shallowly equal. As with useEffect, `runEffect` may return a cleanup function. Returns a stop function.
 */
export function startStoreEffect(stores, selectValue, runEffect) {
    const readValue = () => selectValue(...stores.map((store) => store.getState()));
    let value = readValue();
    let cleanUp = runEffect(value);

    function handleChange() {
        const nextValue = readValue();
        if (!shallow(value, nextValue)) {
            value = nextValue;
            cleanUp?.();
            cleanUp = runEffect(value);
        }
    }

    const unsubscribeFunctions = stores.map((store) => store.subscribe(handleChange));
    return () => {
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
        cleanUp?.();
    };
}
