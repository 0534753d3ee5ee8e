import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
});

/** Queries run without a network too, because they also read the device's own data and stored caches. */
export const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});
