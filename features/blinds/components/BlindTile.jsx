import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconChip from '../../../components/IconChip';
import TileFrame from '../../../components/tile/TileFrame';
import useTheme from '../../../hooks/useTheme';
import useTile from '../../../hooks/useTile';
import useTileTitle from '../../../hooks/useTileTitle';
import { fitFontSize } from '../../../utils/textFit';
import { hasTileIndicator, TILE_INDICATOR_WIDTH } from '../../../utils/tileIndicator';
import useBlind from '../hooks/useBlind';
import { openBlindPanel } from '../openBlindPanel';
import { getBlindLayout } from '../utils/blindLayout';
import { describeBlind, describeCondition, describeTilt, formatBlindValue } from '../utils/blindState';
import BlindDrawing from './BlindDrawing';
import PositionSurface from './PositionSurface';
import TravelButtons from './TravelButtons';

const MIN_DRAG_LENGTH = 100;
const TILT_MIN_TEXT_WIDTH = 260;

export default function BlindTile({ tile }) {
    const theme = useTheme();
    const metrics = useTile();
    const [id] = tile.accessoryIds;
    const control = useBlind(id, tile.config);
    const { snapshots, blind } = control;
    const title = useTileTitle(tile);
    const layout = getBlindLayout(metrics, blind.position?.isWritable === true);
    const { gap, textWidth, drawingHeight } = layout;
    const conditionText = describeCondition(blind);
    const valueText = blind.isBlocked ? conditionText : formatBlindValue(blind);
    const tiltText = blind.position && textWidth >= TILT_MIN_TEXT_WIDTH && describeTilt(blind);
    const caption = [!blind.isBlocked && conditionText, title, tiltText].filter(Boolean).join(' · ');
    const hasIndicator = !layout.isRow && snapshots.some(hasTileIndicator);

    return (
        <PositionSurface
            control={control}
            axis={metrics.sliderAxis}
            length={Math.max(MIN_DRAG_LENGTH, metrics.sliderAxis === 'vertical' ? drawingHeight : metrics.contentWidth)}
            style={styles.surface}
        >
            <TileFrame
                title={title}
                stateText={describeBlind(blind)}
                snapshots={snapshots}
                tint={blind.isBlocked ? theme.tones.red : undefined}
                hasControls
                onPress={() => openBlindPanel({ id, title, config: tile.config })}
            >
                <View style={[styles.content, layout.isRow && styles.row, { gap }]}>
                    <View style={styles.inert}>
                        <BlindDrawing
                            blind={blind}
                            color={tile.colour}
                            width={layout.drawingWidth - (hasIndicator ? TILE_INDICATOR_WIDTH : 0)}
                            height={drawingHeight}
                        />
                        {tile.icon !== '' && (
                            <IconChip
                                icon={tile.icon}
                                size={Math.round(26 * metrics.scale)}
                                color={theme.elevated}
                                isActive
                                style={styles.chip}
                            />
                        )}
                    </View>
                    <View style={[styles.content, layout.isWide && styles.row]}>
                        <View aria-hidden style={[styles.inert, { width: textWidth }]}>
                            <AppText
                                size={fitFontSize(valueText, textWidth - 4, layout.valueSize)}
                                weight="bold"
                                isNumeric
                                numberOfLines={1}
                            >
                                {valueText}
                            </AppText>
                            <AppText size={layout.titleSize} isSecondary numberOfLines={layout.isRow ? 2 : 1}>
                                {caption}
                            </AppText>
                        </View>
                        {layout.hasButtons && (
                            <TravelButtons
                                condition={blind.condition}
                                size={layout.buttonSize}
                                onMove={(percent) => control.moveAxis('position', percent)}
                                onStop={control.stopMovement}
                            />
                        )}
                    </View>
                </View>
            </TileFrame>
        </PositionSurface>
    );
}

const styles = StyleSheet.create({
    surface: { flex: 1 },
    content: { flex: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
    row: { flexDirection: 'row', alignItems: 'center' },
    inert: { pointerEvents: 'none' },
    chip: { position: 'absolute', left: 6, bottom: 6 },
});
