import { focusManager, QueryClient } from '@tanstack/react-query';

import { subscribeToAppState } from './appState';

focusManager.setEventListener((setFocused) => subscribeToAppState((state) => setFocused(state === 'active')));

/** Queries run without a network too, because they also read the device's own data and stored caches. */
export const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});
