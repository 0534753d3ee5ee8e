import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useOverlayStore } from '../../../stores/overlayStore';
import OverlayLayer from './OverlayLayer';

/** The keyboard would cover a new overlay. This runs before the overlay renders, so its own field keeps the focus. */
function dismissKeyboardOnOpen({ overlays }, previousState) {
    if (overlays.length > previousState.overlays.length) {
        Keyboard.dismiss();
    }
}

export default function OverlayHost() {
    const overlays = useOverlayStore((state) => state.overlays);
    useEffect(() => useOverlayStore.subscribe(dismissKeyboardOnOpen), []);
    return overlays.map((overlay) => (
        <OverlayLayer key={overlay.id} overlay={overlay} isTop={overlay === overlays.at(-1)} />
    ));
}
