import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import TapGuard from '../../../components/overlay/TapGuard';

import ThemeProvider from '../../../components/ThemeProvider';
import { holdPanelAwake } from '../../../stores/displayStore';
import { useDoorbellStore } from '../doorbellStore';
import DoorbellCall from './DoorbellCall';

export default function DoorbellOverlay({ onClose }) {
    const ring = useDoorbellStore();

    useEffect(() => holdPanelAwake(), []);

    return (
        <ThemeProvider scheme="dark">
            <StatusBar style="light" />
            <TapGuard key={ring.deviceId}>
                <DoorbellCall ring={ring} onDismiss={() => onClose()} />
            </TapGuard>
        </ThemeProvider>
    );
}
