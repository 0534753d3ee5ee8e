import chunk from 'lodash/chunk';
import { StyleSheet, View } from 'react-native';

import { getText } from '../../utils/i18n';
import { planCellGrid } from '../../utils/tileLayout';
import TileItem from './TileItem';

const GAP = 5;
const MIN_CELL = { width: 135, height: 30 };

/** Fills `box` with a TileItem for each of `items`, of which there is at least one. The last cell counts any overflow. */
export default function TileItemGrid({ items, box }) {
    const { cellCount, columnCount, cellWidth, cellHeight } = planCellGrid({
        itemCount: items.length,
        box,
        minCell: MIN_CELL,
        gap: GAP,
    });
    const cells = items.slice(0, cellCount);
    if (cellCount < items.length) {
        const title = getText('access.moreItems', { number: items.length - cellCount + 1 });
        cells[cellCount - 1] = { icon: 'dots-horizontal', title };
    }

    return (
        <View style={[styles.grid, box]}>
            {chunk(cells, columnCount).map((row, rowIndex) => (
                <View key={rowIndex} style={styles.row}>
                    {row.map((cell, columnIndex) => (
                        <TileItem key={columnIndex} {...cell} width={cellWidth} height={cellHeight} />
                    ))}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { gap: GAP, pointerEvents: 'none' },
    row: { flex: 1, flexDirection: 'row', gap: GAP },
});
