import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import ErrorBoundary from '../../../components/ErrorBoundary';
import ThemeProvider from '../../../components/ThemeProvider';
import DisplayGuard from '../../display/components/DisplayGuard';
import CrashScreen from './CrashScreen';
import OverlayHost from './OverlayHost';
import StorageGuard from './StorageGuard';
import Toast from './Toast';

/** Everything that surrounds the current screen. */
export default function AppShell({ children }) {
    return (
        <GestureHandlerRootView style={styles.root}>
            <ThemeProvider>
                <StatusBar style="auto" />
                <DisplayGuard>
                    <StorageGuard>
                        <ErrorBoundary renderFallback={(retry) => <CrashScreen onRetry={retry} />}>
                            {children}
                        </ErrorBoundary>
                    </StorageGuard>
                    <OverlayHost />
                    <Toast />
                </DisplayGuard>
            </ThemeProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1 },
});
