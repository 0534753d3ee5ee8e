import { StyleSheet, View } from 'react-native';

import TileFrame from '../../../components/tile/TileFrame';
import TileStats from '../../../components/tile/TileStats';
import TileSummary from '../../../components/tile/TileSummary';
import useTheme from '../../../hooks/useTheme';
import useTile from '../../../hooks/useTile';
import useTileTitle from '../../../hooks/useTileTitle';
import { formatPercent } from '../../../utils/format';
import { getText } from '../../../utils/i18n';
import { TALL_MIN_HEIGHT } from '../../../utils/tileMetrics';
import LevelScale from './LevelScale';

const STRIP_MIN_WIDTH = 380;
const STRIP_SUMMARY_WIDTH = 240;
const STAT_WIDTH = 130;

function listSensorStats({ device, values: { batteryLevel } }) {
    return [
        device?.roomName && { label: getText('sensors.room'), text: device.roomName },
        batteryLevel !== undefined && { label: getText('sensors.battery'), text: formatPercent(batteryLevel) },
    ].filter(Boolean);
}

/** The tile of a sensor or thermometer. `reading` is the result of readSensor or readThermometer. */
export default function ReadingTile({ tile, snapshot, reading, defaultIcon }) {
    const theme = useTheme();
    const { contentWidth, contentHeight, scale } = useTile();
    const title = useTileTitle(tile);
    const { text, detail, toneName, isActive, isDetected } = reading;
    // A hazard keeps its red whichever colour the owner gave the tile.
    const color = (toneName !== 'red' && tile.colour) || theme.tones[toneName];
    const isTall = contentHeight >= TALL_MIN_HEIGHT;
    const isStrip = !isTall && contentWidth >= STRIP_MIN_WIDTH;
    const hasScale = Boolean(reading.scale) && (isTall || isStrip);
    const scaleHeight = isStrip ? contentHeight * 0.7 : Math.max(42, Math.round(32 * scale));
    const summaryWidth = isStrip ? Math.max(STRIP_SUMMARY_WIDTH, contentWidth * 0.42) : contentWidth;
    const stats = listSensorStats(snapshot);
    const sideWidth = isStrip ? contentWidth - summaryWidth - 12 : contentWidth;

    return (
        <TileFrame
            title={title}
            stateText={[text, detail].filter(Boolean).join(', ')}
            snapshots={[snapshot]}
            tint={isDetected ? color : undefined}
        >
            <View style={[styles.content, isStrip && styles.strip]}>
                <TileSummary
                    icon={tile.icon || defaultIcon}
                    color={color}
                    isActive={isActive}
                    value={text}
                    title={title}
                    detail={detail ?? (isTall && !hasScale ? snapshot.device?.roomName : undefined)}
                    width={summaryWidth}
                    height={isTall && hasScale ? contentHeight - scaleHeight : contentHeight}
                />
                {hasScale && <LevelScale {...reading.scale} color={color} width={sideWidth} height={scaleHeight} />}
                {isStrip && !hasScale && (
                    <TileStats
                        stats={stats}
                        width={Math.min(sideWidth, stats.length * STAT_WIDTH)}
                        rowHeight={scaleHeight}
                    />
                )}
            </View>
        </TileFrame>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1 },
    strip: { flexDirection: 'row', paddingRight: 8 },
});
