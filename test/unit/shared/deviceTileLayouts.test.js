import fc from 'fast-check';

import { MIN_TARGET_SIZE } from '../../../constants/metrics';
import { getBlindLayout } from '../../../features/blinds/utils/blindLayout';
import { getClimateLayout } from '../../../features/climate/utils/climateLayout';
import { getChartTileLayout } from '../../../features/history/utils/chartTileLayout';
import { getTileMetrics } from '../../../utils/tileMetrics';

/** From a 1×1 tile on an iPad mini to a 6×4 tile on a 13-inch iPad. */
const metricsArbitrary = fc
    .tuple(fc.integer({ min: 126, max: 1000 }), fc.integer({ min: 94, max: 620 }))
    .map(([width, height]) => getTileMetrics(width, height));

test("a thermostat's pill is a full-size target at every tile size", () => {
    fc.assert(
        fc.property(metricsArbitrary, fc.constantFrom(1, 2), (metrics, setpointCount) => {
            const { stepperWidth, stepperHeight } = getClimateLayout(metrics, setpointCount);
            expect(Math.min(stepperWidth / 2, stepperHeight)).toBeGreaterThanOrEqual(MIN_TARGET_SIZE);
        }),
    );
});

test('a blind tile has room for its drawing and its text at every size', () => {
    fc.assert(
        fc.property(metricsArbitrary, fc.boolean(), (metrics, canMove) => {
            const { drawingHeight, textWidth } = getBlindLayout(metrics, canMove);
            expect(drawingHeight).toBeGreaterThan(20);
            expect(textWidth).toBeGreaterThan(60);
        }),
    );
});

test('the chart fits beside or below the main value at every size', () => {
    fc.assert(
        fc.property(metricsArbitrary, fc.nat(4), (metrics, statCount) => {
            const { header, chart } = getChartTileLayout(metrics, statCount);
            fc.pre(chart !== null);
            const spareWidth = metrics.contentWidth - header.width - chart.width;
            const spareHeight = metrics.contentHeight - header.height - chart.height;
            expect(Math.max(spareWidth, spareHeight)).toBeGreaterThanOrEqual(0);
        }),
    );
});
