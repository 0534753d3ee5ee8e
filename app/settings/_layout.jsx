import { Stack } from 'expo-router';

import SettingsGuard from '../../features/settings/components/SettingsGuard';

export default function SettingsLayout() {
    return (
        <SettingsGuard>
            <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right' }} />
        </SettingsGuard>
    );
}
