import { lazy } from 'react';
import { StyleSheet, View } from 'react-native';

import Touchable from '../../components/controls/Touchable';
import { openOverlay } from '../../stores/overlayStore';
import { launchOptions } from '../browser/scenario';

const DebugSheet = lazy(() => import('./DebugSheet'));

// The handle is outside the theme provider, so it uses a grey that is visible in both schemes.
const GRIP_COLOR = 'rgba(128, 128, 140, 0.55)';

/** A handle in the screen's left margin that opens the debug sheet. `?drawer=off` hides it. */
export default function DebugDrawer({ standIns }) {
    if (launchOptions.query.get('drawer') === 'off') {
        return null;
    }

    return (
        <Touchable label="Debug drawer" onPress={() => openOverlay(DebugSheet, { standIns })} style={styles.handle}>
            <View style={styles.grip} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    handle: {
        position: 'absolute',
        left: 0,
        top: '45%',
        width: 12,
        height: 72,
        alignItems: 'center',
        justifyContent: 'center',
    },
    grip: { width: 4, height: 40, borderRadius: 2, backgroundColor: GRIP_COLOR },
});
