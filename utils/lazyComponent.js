import { createElement, lazy, useState } from 'react';

const loaders = [];

/**
 * Like React.lazy, and also registers the module with preloadLazyComponents. A preloaded component renders
 * without suspending, which avoids React's 300 ms throttle on revealing suspended content.
 */
export function createLazyComponent(importModule) {
    let Component = lazy(importModule);
    loaders.push(async () => {
        Component = (await importModule()).default;
    });

    return function LazyComponent(props) {
        // The element type is fixed at mount, because a change of type would discard the component's state.
        const [MountedComponent] = useState(() => Component);
        return createElement(MountedComponent, props);
    };
}

/** Loads every lazy component, one at a time, including those that the loaded modules register. */
export async function preloadLazyComponents() {
    while (loaders.length > 0) {
        await loaders.shift()();
    }
}
