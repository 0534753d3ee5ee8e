import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconChip from '../../../components/IconChip';
import TileStats from '../../../components/tile/TileStats';
import useTile from '../../../hooks/useTile';
import { fitFontSize } from '../../../utils/textFit';
import { getChartTileLayout } from '../utils/chartTileLayout';
import HistoryChart from './HistoryChart';

const NO_STATS = [];

/** The contents of an air or solar tile: the main `value`, then `stats` and the chart of `quantity` where they fit. */
export default function ChartTileContent({
    snapshot,
    quantity,
    icon,
    color,
    isActive,
    value,
    title,
    stats = NO_STATS,
}) {
    const metrics = useTile();
    const layout = getChartTileLayout(metrics, stats.length);
    const { width, height, isStacked } = layout.header;
    const rowHeight = Math.min(height, 62 * metrics.scale);
    const chipSize = Math.round(isStacked ? height * 0.4 : rowHeight * 0.82);
    const gap = isStacked ? 0 : Math.round(chipSize * 0.22);
    const textWidth = isStacked ? width : width - chipSize - gap - 10;

    return (
        <View style={styles.content}>
            <View style={[isStacked ? styles.stackedHeader : styles.header, { width, height, gap }]}>
                <IconChip icon={icon} size={chipSize} color={color} isActive={isActive} />
                <View style={{ width: textWidth }}>
                    <AppText
                        size={fitFontSize(value, textWidth, isStacked ? height * 0.27 : rowHeight * 0.52)}
                        weight="bold"
                        isNumeric
                        numberOfLines={1}
                    >
                        {value}
                    </AppText>
                    <AppText
                        size={fitFontSize(title, textWidth, isStacked ? 13 : Math.round(rowHeight * 0.23))}
                        isSecondary
                        numberOfLines={1}
                    >
                        {title}
                    </AppText>
                </View>
            </View>
            {layout.stats.count > 0 && <TileStats stats={stats.slice(0, layout.stats.count)} {...layout.stats} />}
            {layout.chart && quantity && (
                <HistoryChart snapshot={snapshot} quantity={quantity} color={color} {...layout.chart} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    content: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        alignContent: 'space-between',
        pointerEvents: 'none',
    },
    header: { flexDirection: 'row', alignItems: 'center' },
    stackedHeader: { justifyContent: 'space-between' },
});
