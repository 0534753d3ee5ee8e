import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import Touchable from '../../../../components/controls/Touchable';
import Icon from '../../../../components/Icon';
import { CARD_RADIUS, MIN_TARGET_SIZE } from '../../../../constants/metrics';
import useTheme from '../../../../hooks/useTheme';
import useTileTitle from '../../../../hooks/useTileTitle';
import { getText } from '../../../../utils/i18n';
import { TILE_GAP } from '../../layout/geometry';
import { openTileSettings } from '../../openSheets';
import { trackDrag } from '../dragGesture';
import { startDrag } from '../dragStore';
import { deleteTile } from '../editActions';

const HOLD_DURATION_MS = 280;
const MOVE_DISTANCE = 8;
const RESIZE_DISTANCE = 2;
const BADGE_SIZE = 26;
const HANDLE_ARC = 'M 37 17 A 20 20 0 0 1 17 37';

/** Covers a tile in Edit mode: a drag moves it, a tap opens its settings, and its corners delete and resize it. */
export default function TileEditControls({ placement, formFactor, viewport, motion, isDragged }) {
    const theme = useTheme();
    const { tile } = placement;
    const title = useTileTitle(tile);
    const isPhone = formFactor === 'phone';

    function createGesture(mode, immediatePan) {
        const handleStart = (touch) => startDrag({ mode, placement, formFactor, viewport }, touch);
        const holdPan = Gesture.Pan().activateAfterLongPress(HOLD_DURATION_MS);
        const dragPan = isPhone ? immediatePan : immediatePan.blocksExternalGesture(motion.swipeGestureRef);
        return Gesture.Race(trackDrag(dragPan, motion, handleStart), trackDrag(holdPan, motion, handleStart));
    }

    // On a phone a vertical drag scrolls, unless the finger rested first.
    const movePan = isPhone
        ? Gesture.Pan()
              .activeOffsetX([-2 * MOVE_DISTANCE, 2 * MOVE_DISTANCE])
              .failOffsetY([-MOVE_DISTANCE, MOVE_DISTANCE])
        : Gesture.Pan().minDistance(MOVE_DISTANCE);

    return (
        // A collapsable view would move its native children, and cancel their gesture, when its opacity changes.
        <View collapsable={false} style={[styles.controls, isDragged && styles.hidden]}>
            <GestureDetector gesture={createGesture('move', movePan)} touchAction={isPhone ? 'pan-y' : 'none'}>
                <View collapsable={false} style={styles.body}>
                    <Pressable
                        role="button"
                        aria-label={getText('editMode.editTile', { title })}
                        onPress={isDragged ? undefined : () => openTileSettings(tile)}
                        style={({ pressed }) => [styles.settingsButton, pressed && { backgroundColor: theme.fill }]}
                    />
                </View>
            </GestureDetector>
            <Touchable
                label={getText('editMode.deleteTile', { title })}
                onPress={() => deleteTile(tile.id, title)}
                style={styles.deleteButton}
            >
                <View style={[styles.badge, { backgroundColor: theme.text }]}>
                    <Icon name="close" size={17} color={theme.sheet} />
                </View>
            </Touchable>
            <GestureDetector gesture={createGesture('resize', Gesture.Pan().minDistance(RESIZE_DISTANCE))}>
                <View collapsable={false} testID={`resize-${tile.id}`} style={styles.resizeTarget}>
                    <Svg aria-hidden width={MIN_TARGET_SIZE} height={MIN_TARGET_SIZE}>
                        <Path d={HANDLE_ARC} fill="none" stroke={theme.sheet} strokeWidth={9} strokeLinecap="round" />
                        <Path d={HANDLE_ARC} fill="none" stroke={theme.text} strokeWidth={6} strokeLinecap="round" />
                    </Svg>
                </View>
            </GestureDetector>
        </View>
    );
}

const styles = StyleSheet.create({
    controls: { position: 'absolute', inset: -TILE_GAP / 2, pointerEvents: 'box-none' },
    hidden: { opacity: 0 },
    body: { position: 'absolute', inset: TILE_GAP / 2 },
    settingsButton: { flex: 1, borderRadius: CARD_RADIUS },
    deleteButton: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
    badge: {
        width: BADGE_SIZE,
        height: BADGE_SIZE,
        borderRadius: BADGE_SIZE / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
    resizeTarget: { position: 'absolute', right: 0, bottom: 0, width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
});
