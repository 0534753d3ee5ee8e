import { Suspense } from 'react';
import { StyleSheet, View } from 'react-native';

import ErrorBoundary from '../../../components/ErrorBoundary';
import { closeOverlay } from '../../../stores/overlayStore';
import { showToast } from '../../../stores/toastStore';
import { getText } from '../../../utils/i18n';

export default function OverlayLayer({ overlay: { id, Component, props }, isTop }) {
    function closeAfterError() {
        closeOverlay(id);
        showToast(getText('shell.crashTitle'));
    }

    return (
        <View accessibilityViewIsModal={isTop} aria-hidden={!isTop} style={styles.layer}>
            <ErrorBoundary onError={closeAfterError}>
                <Suspense>
                    <Component {...props} onClose={(result) => closeOverlay(id, result)} />
                </Suspense>
            </ErrorBoundary>
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
