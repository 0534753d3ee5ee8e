import Animated from 'react-native-reanimated';

import { useDisplayStore } from '../../../../stores/displayStore';
import { useOverlayStore } from '../../../../stores/overlayStore';
import { getJiggleStyle } from '../jiggle';

/** A view that jiggles like a tile of `width` by `height` while `isJiggling`, unless it is covered or dimmed. */
export default function JigglingView({ tile, width, height, isJiggling, style, ...props }) {
    // Motion behind an overlay would have its backdrop blurred again in every frame.
    const isCovered = useOverlayStore(({ overlays }) => isJiggling && overlays.length > 0);
    const isDimmed = useDisplayStore((display) => isJiggling && display.isDimmed);
    const isMoving = isJiggling && !isCovered && !isDimmed;

    return <Animated.View style={[style, isMoving && getJiggleStyle({ tile, width, height })]} {...props} />;
}
