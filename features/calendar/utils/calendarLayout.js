import clamp from 'lodash/clamp';

import { splitIntoColumns, splitIntoRows } from '../../../utils/frames';
import { ONE_COLUMN_MAX_WIDTH, TALL_MIN_HEIGHT } from '../../../utils/tileMetrics';

const MIN_DAY_COLUMN_WIDTH = 67;
const MIN_STRIP_DAY_WIDTH = 32;
const MIN_AGENDA_WIDTH = 140;
const GAP = 8;
export const COUNTDOWN_ROW_HEIGHT = 22;

const getCountdownCardWidth = (height) => 70 + height;

function layOutOneRow(frame, dayCount, countdownCount) {
    const { width, height } = frame;
    if (width < ONE_COLUMN_MAX_WIDTH) {
        return splitIntoRows(frame, { date: height * 0.36, agenda: 'rest' }, GAP / 2);
    }
    if (width < MIN_AGENDA_WIDTH + dayCount * MIN_STRIP_DAY_WIDTH) {
        return splitIntoColumns(frame, { date: width * 0.27, agenda: 'rest' }, GAP);
    }
    const strip = dayCount * clamp((width * 0.45) / dayCount, MIN_STRIP_DAY_WIDTH, 56);
    const countdownRows = countdownCount > 0 && width - strip >= 2.5 * MIN_AGENDA_WIDTH ? width * 0.23 : 0;
    return splitIntoColumns(frame, { strip, agenda: 'rest', countdownRows }, 1.5 * GAP);
}

function layOutColumns(frame, countdownCount) {
    const headerHeight = clamp(frame.height * 0.18, 42, 68);
    const { header, columns } = splitIntoRows(
        frame,
        { header: headerHeight, columns: 'rest' },
        Math.round(frame.height * 0.028),
    );
    const cardWidth = getCountdownCardWidth(headerHeight);
    const cardCount = Math.min(countdownCount, Math.floor((frame.width * 0.54) / cardWidth));
    return { ...splitIntoColumns(header, { nextEvent: 'rest', countdownCards: cardCount * cardWidth }, GAP), columns };
}

function layOutAgenda(frame, countdownCount) {
    const header = frame.width < ONE_COLUMN_MAX_WIDTH ? { date: 34 } : { strip: clamp(frame.height * 0.22, 54, 76) };
    const rowCount = Math.min(countdownCount, Math.floor((frame.height * 0.21) / COUNTDOWN_ROW_HEIGHT));
    return splitIntoRows(
        frame,
        { ...header, agenda: 'rest', countdownRows: rowCount * COUNTDOWN_ROW_HEIGHT },
        GAP * 0.75,
    );
}

/** Returns how many countdowns a `countdownCards` frame of this size holds. */
export function getCountdownCardCount({ width, height }) {
    return Math.round(width / getCountdownCardWidth(height));
}

/**
 * Returns the frame of each section that fits a content box of `width` by `height`. A box with room for `dayCount`
 * `columns` has `nextEvent` and `countdownCards` above them. Any other has `date` or `strip`, then `agenda`, and then
 * `countdownRows` where they fit.
 */
export function getCalendarLayout({ width, height, dayCount, countdownCount }) {
    const frame = { left: 0, top: 0, width, height };
    if (height < TALL_MIN_HEIGHT) {
        return layOutOneRow(frame, dayCount, countdownCount);
    }
    return width >= dayCount * MIN_DAY_COLUMN_WIDTH
        ? layOutColumns(frame, countdownCount)
        : layOutAgenda(frame, countdownCount);
}
