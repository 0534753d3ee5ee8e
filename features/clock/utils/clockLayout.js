import { estimateTextWidth, fitFontSize } from '../../../utils/textFit';

const TIME_PATTERN = /^(\D*)((\d+)\D+(\d+))(\D*)$/;
const ROW_MIN_ASPECT_RATIO = 4;
const ONE_LINE_ROW_MIN_WIDTH = 640;
const COLUMN_MAX_ASPECT_RATIO = 0.8;
/** The font size of "AM" and "PM" as a fraction of that of the digits. */
export const DAY_PERIOD_RATIO = 0.3;

/** Splits formatted `timeText` into its digits and the day period that the region writes before or after them. */
export function splitTime(timeText) {
    const [, prefix = '', digits = timeText, hour, minute, suffix = ''] = TIME_PATTERN.exec(timeText) ?? [];
    return { prefix: prefix.trim(), digits, hour, minute, suffix: suffix.trim() };
}

function selectDateLayout(oneLineSize, twoLineSize) {
    return { dateSize: Math.max(oneLineSize, twoLineSize), dateLineCount: twoLineSize > oneLineSize ? 2 : 1 };
}

/**
 * Returns the arrangement and font sizes of a clock in a box of `width` by `height` points. 'row' has the date beside
 * the time, 'stack' has it below, and 'column' also has the minute below the hour.
 */
export function getClockLayout({ width, height, time, dateText }) {
    const aspectRatio = width / height;
    const dayPeriod = time.prefix + time.suffix;
    const timeEmWidth = estimateTextWidth(time.digits, 1) + estimateTextWidth(dayPeriod, DAY_PERIOD_RATIO);
    const fitTime = (maxWidth, maxSize) => Math.floor(Math.min(maxWidth / timeEmWidth, maxSize));

    if (aspectRatio >= ROW_MIN_ASPECT_RATIO) {
        const oneLineSize = fitFontSize(dateText, width * 0.5, height * 0.52);
        const twoLineSize = Math.floor(Math.min(height * 0.36, width * 0.055));
        const date = selectDateLayout(width >= ONE_LINE_ROW_MIN_WIDTH ? oneLineSize : 0, twoLineSize);
        return { name: 'row', timeSize: fitTime(width * (date.dateLineCount === 1 ? 0.45 : 0.54), height), ...date };
    }
    if (aspectRatio <= COLUMN_MAX_ASPECT_RATIO && time.hour) {
        const timeSize = Math.floor(Math.min(width * 0.7, height * 0.32));
        return { name: 'column', timeSize, dateSize: Math.floor(timeSize * 0.23), dateLineCount: 2 };
    }
    const timeSize = fitTime(width, height * 0.72);
    const dateHeight = height - timeSize;
    const twoLineSize = Math.floor(Math.min(dateHeight / 3, Math.max(timeSize * 0.34, 14)));
    const oneLineSize = fitFontSize(dateText, width, Math.min(dateHeight / 1.4, timeSize * 0.34));
    return { name: 'stack', timeSize, ...selectDateLayout(oneLineSize, twoLineSize) };
}
