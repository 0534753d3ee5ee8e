import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { CARD_RADIUS } from '../../../constants/metrics';
import useTheme from '../../../hooks/useTheme';
import { applyAlpha } from '../../../utils/color';
import JigglingView from '../editing/components/JigglingView';
import TileEditControls from '../editing/components/TileEditControls';
import TileContent from './TileContent';

const DISPLACEMENT_TRANSITION = { transitionProperty: ['left', 'top'], transitionDuration: 180 };

/**
 * Positions one tile on the canvas. While `dragMode` is 'move' it marks the cell that the tile would be dropped on.
 * The tile's view stays mounted through Edit mode and a move to another page, so a camera keeps its stream.
 */
export default function TileHost({
    tile,
    pageIndex,
    left,
    top,
    width,
    height,
    formFactor,
    viewport,
    motion,
    dragMode,
    isEditing,
    isMotionReduced,
    isVisible,
    isOffPage,
    isLocked,
}) {
    const theme = useTheme();
    const frame = { left, top, width, height };
    const isMoving = dragMode === 'move';
    const isJiggling = isEditing && !isMotionReduced && isVisible && !dragMode;
    const previewColors = { borderColor: theme.accentText, backgroundColor: applyAlpha(theme.accent, 0.22) };

    return (
        <Animated.View
            testID={`tile-${tile.id}`}
            aria-hidden={isOffPage}
            style={[styles.host, frame, isJiggling && DISPLACEMENT_TRANSITION]}
        >
            <JigglingView
                tile={tile}
                width={width}
                height={height}
                isJiggling={isJiggling}
                aria-hidden={isEditing}
                inert={isEditing || isOffPage}
                style={[styles.content, isEditing && styles.inert, isMoving && styles.hidden]}
            >
                <TileContent
                    tile={tile}
                    width={width}
                    height={height}
                    formFactor={formFactor}
                    isVisible={isVisible}
                    isEditing={isEditing}
                    isLocked={isLocked}
                />
            </JigglingView>
            {isMoving && <View testID="drop-preview" style={[styles.preview, previewColors]} />}
            {isEditing && (!isOffPage || dragMode) && (
                <TileEditControls
                    placement={{ tile, pageIndex, ...frame }}
                    formFactor={formFactor}
                    viewport={viewport}
                    motion={motion}
                    isDragged={Boolean(dragMode)}
                />
            )}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    host: { position: 'absolute' },
    content: { flex: 1, overflow: 'hidden' },
    inert: { pointerEvents: 'none' },
    hidden: { opacity: 0 },
    preview: { position: 'absolute', inset: 0, borderRadius: CARD_RADIUS, borderWidth: 2 },
});
