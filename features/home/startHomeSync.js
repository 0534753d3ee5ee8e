import { AppState } from 'react-native';

import { connectHome } from './connectHome';

/** Keeps the home and device stores in step with `services.home`. Returns a stop function. */
export function startHomeSync({ home, network }) {
    return connectHome({ home, network, appState: AppState });
}
