import { Stack } from 'expo-router';

import AppShell from '../features/shell/components/AppShell';

// A link to any screen opens with the dashboard beneath it.
export const unstable_settings = { anchor: 'index' };

export default function RootLayout() {
    return (
        <AppShell>
            <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right' }} />
        </AppShell>
    );
}
