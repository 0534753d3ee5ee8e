import { MIN_TARGET_SIZE } from '../../../constants/metrics';
import { TALL_MIN_HEIGHT } from '../../../utils/tileMetrics';

/** The ring is open at the bottom, so it is less high than wide. */
export const RING_ASPECT_RATIO = 1.25;
export const MIN_STEPPER_WIDTH = 108;
const ROW_MIN_WIDTH = 200;
const WIDE_ROW_MIN_WIDTH = 480;
const ROW_STEPPER_WIDTH = 190;
const SPLIT_MIN_WIDTH = 340;
const SPLIT_MIN_ASPECT_RATIO = 1.6;
const MODE_ROW_MIN_WIDTH = 220;
const CHIP_MIN_WIDTH = 230;

function getShortLayout({ contentWidth, contentHeight }, setpointCount) {
    if (contentWidth < ROW_MIN_WIDTH) {
        return { name: 'compact', stepperWidth: contentWidth, stepperHeight: MIN_TARGET_SIZE };
    }
    const gap = 12;
    const ringWidth = contentHeight * RING_ASPECT_RATIO;
    const remainingWidth = contentWidth - ringWidth - gap;
    if (contentWidth < WIDE_ROW_MIN_WIDTH) {
        return {
            name: 'split',
            gap,
            ringWidth,
            titleLineCount: 1,
            stepperWidth: remainingWidth,
            stepperHeight: MIN_TARGET_SIZE,
        };
    }
    const stepperWidth = Math.min(setpointCount * ROW_STEPPER_WIDTH, remainingWidth * 0.6);
    return { name: 'row', gap: 2 * gap, ringWidth, hasChip: true, stepperWidth, stepperHeight: contentHeight * 0.72 };
}

function getSplitLayout({ contentWidth, contentHeight, scale }, setpointCount) {
    const gap = Math.round(12 * scale);
    const ringWidth = Math.min(contentHeight * RING_ASPECT_RATIO, (contentWidth - gap) / 2);
    const stepperWidth = contentWidth - ringWidth - gap;
    const hasModes = contentHeight >= 290 && stepperWidth >= MODE_ROW_MIN_WIDTH;
    return {
        name: 'split',
        gap,
        ringWidth,
        hasChip: stepperWidth >= CHIP_MIN_WIDTH,
        titleLineCount: 2,
        isStacked: true,
        stepperWidth,
        stepperHeight: Math.max(MIN_TARGET_SIZE, Math.round((setpointCount > 1 ? 33 : 40) * scale)),
        modeSize: hasModes ? Math.round(26 * scale) : 0,
    };
}

function getColumnLayout({ contentWidth, contentHeight, scale }, setpointCount) {
    const isStacked = contentWidth < 2 * MIN_STEPPER_WIDTH + 8;
    const stepperHeight = Math.max(MIN_TARGET_SIZE, Math.round(31 * scale));
    const stepperRowCount = isStacked ? setpointCount : Math.min(setpointCount, 1);
    const freeHeight = contentHeight - 18 * scale - stepperRowCount * (stepperHeight + 4);
    const modeSize = Math.max(MIN_TARGET_SIZE, Math.round(24 * scale));
    const modeRowHeight = modeSize * 1.8;
    const hasModes = contentWidth >= MODE_ROW_MIN_WIDTH && freeHeight - modeRowHeight >= contentWidth * 0.6;
    const ringHeight = freeHeight - (hasModes ? modeRowHeight : 0);
    return {
        name: 'column',
        hasSpareHeight: ringHeight >= 1.5 * contentWidth,
        titleLineCount: ringHeight >= contentWidth ? 2 : 1,
        ringWidth: Math.min(contentWidth, ringHeight * RING_ASPECT_RATIO),
        isStacked,
        stepperWidth: contentWidth,
        stepperHeight,
        modeSize: hasModes ? modeSize : 0,
    };
}

/** Returns the arrangement ('compact', 'row', 'split' or 'column') and part sizes for the `metrics` of useTile. */
export function getClimateLayout(metrics, setpointCount) {
    if (metrics.contentHeight < TALL_MIN_HEIGHT) {
        return getShortLayout(metrics, setpointCount);
    }
    const isWide =
        metrics.contentWidth >= SPLIT_MIN_WIDTH &&
        metrics.contentWidth / metrics.contentHeight >= SPLIT_MIN_ASPECT_RATIO;
    return isWide ? getSplitLayout(metrics, setpointCount) : getColumnLayout(metrics, setpointCount);
}
