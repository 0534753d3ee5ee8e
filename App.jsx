import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import * as Font from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { startBackgroundTasks } from './features/shell/backgroundTasks';
import { loadAppState } from './features/shell/loadAppState';
import { ServicesContext } from './services/ServicesContext';
import { reportError } from './utils/errorReporting';

const routes = require.context('./app', true, /\.jsx?$/);
const fontLoading = Font.loadAsync({ Inter_500Medium, Inter_700Bold, ...MaterialCommunityIcons.font }).catch(
    reportError,
);

SplashScreen.preventAutoHideAsync().catch(reportError);

/** The whole app. Each entry point renders it with its own `services`. */
export default function App({ services }) {
    const [isStarted, setIsStarted] = useState(false);

    useEffect(() => {
        const startup = loadAppState(services).then(() => startBackgroundTasks(services));
        Promise.all([startup, fontLoading]).then(() => setIsStarted(true));
        // Evaluates the routes' modules while the fonts and the stored state are being read.
        routes.keys().forEach((routePath) => routes(routePath));
        return () => {
            startup.then((stopBackgroundTasks) => stopBackgroundTasks());
        };
    }, [services]);

    useEffect(() => {
        if (isStarted) {
            SplashScreen.hide();
        }
    }, [isStarted]);

    return <ServicesContext value={services}>{isStarted && <ExpoRoot context={routes} />}</ServicesContext>;
}
