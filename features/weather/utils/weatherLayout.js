import { splitIntoColumns, splitIntoRows } from '../../../utils/frames';
import { ONE_COLUMN_MAX_WIDTH, TALL_MIN_HEIGHT } from '../../../utils/tileMetrics';

const TWO_ROW_MAX_HEIGHT = 275;
const THREE_ROW_MAX_HEIGHT = 370;
const STRIP_MIN_WIDTH = 360;
const SPLIT_MIN_WIDTH = 475;
const WIDE_STRIP_MIN_WIDTH = 620;
const DETAILS_HEIGHT = 56;
const FOOTER_HEIGHT = 16;

function stackSections(frame, heights) {
    return splitIntoRows(frame, { ...heights, footer: FOOTER_HEIGHT }, Math.round(frame.height * 0.025));
}

/**
 * Returns the frame of each section that fits a content box of `width` by `height`: `current`, and some of `details`,
 * `hours`, `dayColumns`, `dayRows` and `footer`.
 */
export function getWeatherLayout(width, height) {
    const frame = { left: 0, top: 0, width, height };
    if (height < TALL_MIN_HEIGHT) {
        const current = width >= WIDE_STRIP_MIN_WIDTH ? width * 0.38 : 116;
        return width < STRIP_MIN_WIDTH
            ? { current: frame }
            : splitIntoColumns(frame, { current, dayColumns: 'rest' }, width * 0.025);
    }
    if (width >= SPLIT_MIN_WIDTH) {
        const { main, dayRows } = splitIntoColumns(frame, { main: 'rest', dayRows: width * 0.39 }, width * 0.04);
        const heights =
            height < THREE_ROW_MAX_HEIGHT
                ? { current: height * 0.35 }
                : { current: height * 0.29, details: DETAILS_HEIGHT };
        return { ...stackSections(main, { ...heights, hours: 'rest' }), dayRows };
    }
    if (width < ONE_COLUMN_MAX_WIDTH) {
        return stackSections(frame, { current: Math.min(height * 0.43, width * 0.86), dayRows: 'rest' });
    }
    if (height < TWO_ROW_MAX_HEIGHT) {
        return stackSections(frame, { current: height * 0.4, dayColumns: 'rest' });
    }
    if (height < THREE_ROW_MAX_HEIGHT) {
        return stackSections(frame, { current: height * 0.24, hours: 'rest', dayColumns: height * 0.28 });
    }
    return stackSections(frame, { current: height * 0.19, hours: height * 0.28, dayRows: 'rest' });
}
