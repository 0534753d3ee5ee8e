import { StyleSheet, View } from 'react-native';

import useTile, { TileContext } from '../../hooks/useTile';
import { splitTileContent } from '../../utils/tileLayout';
import { getTileMetrics } from '../../utils/tileMetrics';

/**
 * Shows `children`, usually a TileSummary, and `renderAside({width, height})` too where the tile has room.
 * Through useTile, the children see their own part of the tile as its content box.
 */
export default function TileSplit({ renderAside, children }) {
    const tile = useTile();
    const split = renderAside && splitTileContent(tile.contentWidth, tile.contentHeight);
    if (!split) {
        return children;
    }
    const { isRow, gap, summary, aside } = split;
    const scale = Math.max(1, getTileMetrics(summary.width, summary.height).scale);

    return (
        <View style={[styles.container, isRow && styles.row, { gap }]}>
            <View style={[styles.summary, summary]}>
                <TileContext value={{ ...tile, scale, contentWidth: summary.width, contentHeight: summary.height }}>
                    {children}
                </TileContext>
            </View>
            {renderAside(aside)}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, pointerEvents: 'box-none' },
    row: { flexDirection: 'row' },
    summary: { pointerEvents: 'none' },
});
