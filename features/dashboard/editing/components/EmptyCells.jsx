import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';

import { CARD_RADIUS } from '../../../../constants/metrics';
import useTheme from '../../../../hooks/useTheme';
import { getCellFrame } from '../../layout/geometry';
import { hasOverlap } from '../../layout/gridPlacement';

/** Outlines the free cells of `page` in Edit mode. */
export default function EmptyCells({ geometry, page }) {
    const theme = useTheme();

    return range(page.rowCount)
        .flatMap((y) => range(geometry.columnCount).map((x) => ({ x, y, w: 1, h: 1 })))
        .filter((cell) => !page.cells.some((occupiedCell) => hasOverlap(cell, occupiedCell)))
        .map((cell) => (
            <View
                key={`${cell.x},${cell.y}`}
                style={[styles.cell, getCellFrame(geometry, page, cell), { borderColor: theme.fillStrong }]}
            />
        ));
}

const styles = StyleSheet.create({
    cell: {
        position: 'absolute',
        borderRadius: CARD_RADIUS,
        borderWidth: 1,
        borderStyle: 'dashed',
        pointerEvents: 'none',
    },
});
