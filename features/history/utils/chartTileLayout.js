import clamp from 'lodash/clamp';

import { TALL_MIN_HEIGHT } from '../../../utils/tileMetrics';

const WIDE_MIN_WIDTH = 200;
const MIN_STAT_WIDTH = 48;
const STRIP_STAT_WIDTH = 60;
const MIN_CHART_WIDTH = 90;
const MIN_CHART_HEIGHT = 44;
const STACKED_HEADER_HEIGHT = 88;

function getRowLayout({ contentWidth, contentHeight }, statCount) {
    const gap = 8;
    const headerWidth = contentWidth < WIDE_MIN_WIDTH ? contentWidth : clamp(contentWidth * 0.4, 112, 260);
    const sideWidth = Math.max(0, contentWidth - headerWidth - gap);
    const count = Math.min(statCount, Math.floor(sideWidth / STRIP_STAT_WIDTH));
    const statsWidth = count * STRIP_STAT_WIDTH;
    const chartWidth = sideWidth - statsWidth;
    return {
        header: { width: headerWidth, height: contentHeight, isStacked: headerWidth < WIDE_MIN_WIDTH },
        stats: { count, width: statsWidth, rowHeight: 60 },
        chart: chartWidth >= MIN_CHART_WIDTH ? { width: chartWidth, height: contentHeight } : null,
    };
}

function getColumnLayout({ contentWidth, contentHeight, scale }, statCount) {
    const isStacked = contentWidth < WIDE_MIN_WIDTH;
    const headerHeight = isStacked ? STACKED_HEADER_HEIGHT : Math.round(41 * scale);
    const rowHeight = Math.max(50, Math.round(35 * scale));
    const statsWidth = statCount * rowHeight * 1.15;
    const hasStatsBeside = contentWidth - statsWidth >= 3.6 * headerHeight;
    const count = Math.min(statCount, Math.floor(contentWidth / MIN_STAT_WIDTH));
    const statsHeight = hasStatsBeside || count === 0 ? 0 : rowHeight;
    const chartHeight = contentHeight - headerHeight - statsHeight - 10;
    const hasChart = chartHeight >= MIN_CHART_HEIGHT;
    // Without a chart, a row of values below the header grows into the free height.
    const extraRowHeight = hasChart ? 0 : clamp(chartHeight, 0, statsHeight / 2);
    return {
        header: {
            width: contentWidth - (hasStatsBeside ? Math.ceil(statsWidth) + 1 : 0),
            height: headerHeight,
            isStacked,
        },
        stats: { count, width: hasStatsBeside ? statsWidth : contentWidth, rowHeight: rowHeight + extraRowHeight },
        chart: hasChart ? { width: contentWidth, height: chartHeight } : null,
    };
}

/** Divides a tile between its main value, up to `statCount` secondary values and a chart, which may be null. */
export function getChartTileLayout(metrics, statCount) {
    return metrics.contentHeight < TALL_MIN_HEIGHT
        ? getRowLayout(metrics, statCount)
        : getColumnLayout(metrics, statCount);
}
