import { StyleSheet, View } from 'react-native';

import { recordTouch } from '../../../stores/displayStore';
import DimCover from './DimCover';

function observeTouch() {
    recordTouch();
    // Declining the responder role leaves the touch to the control beneath it.
    return false;
}

/** Reports each touch on `children` to the idle timers, and covers them while the panel is dim. */
export default function DisplayGuard({ children }) {
    return (
        <View style={styles.root} onStartShouldSetResponderCapture={observeTouch}>
            {children}
            <DimCover />
        </View>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1 },
});
