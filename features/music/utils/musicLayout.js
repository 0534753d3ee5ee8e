import clamp from 'lodash/clamp';

import { MIN_TARGET_SIZE } from '../../../constants/metrics';
import { splitIntoColumns, splitIntoRows } from '../../../utils/frames';
import { ONE_COLUMN_MAX_WIDTH, TALL_MIN_HEIGHT } from '../../../utils/tileMetrics';

const SIDE_BY_SIDE_MIN_WIDTH = 355;
const BAR_MIN_WIDTH = 450;
const SIDE_SHELF_MIN_WIDTH = 600;
const BOTTOM_SHELF_MIN_HEIGHT = 275;
const NARROW_SHELF_MIN_HEIGHT = 90;
const CONTROLS_WIDTH = 208;
const GAP = 12;
const SHELF_TITLE_HEIGHT = 22;
const SHELF_TITLES_MIN_HEIGHT = 112;
export const SHELF_GAP = 10;

function stackTrackAndControls(frame) {
    const controls = clamp(Math.min(frame.height * 0.32, frame.width * 0.26), MIN_TARGET_SIZE, 76);
    return splitIntoRows(frame, { track: 'rest', controls }, 0);
}

function layOutSideBySide(frame) {
    const gap = Math.max(GAP, frame.height * 0.08);
    const isOneRow = frame.height < TALL_MIN_HEIGHT;
    const artworkWidth = isOneRow ? frame.height : Math.min(frame.height, frame.width - CONTROLS_WIDTH - gap);
    if (isOneRow && frame.width >= BAR_MIN_WIDTH) {
        return splitIntoColumns(frame, { artwork: artworkWidth, track: 'rest', controls: CONTROLS_WIDTH }, gap);
    }
    const { artwork, details } = splitIntoColumns(frame, { artwork: artworkWidth, details: 'rest' }, gap);
    const alignedDetails = { ...details, top: details.top + (frame.height - artworkWidth) / 2, height: artworkWidth };
    return { artwork, ...stackTrackAndControls(alignedDetails) };
}

function layOutNarrow(frame) {
    const { width, height } = frame;
    if (height < TALL_MIN_HEIGHT) {
        const { top, track } = splitIntoRows(frame, { top: MIN_TARGET_SIZE, track: 'rest' }, 3);
        return { ...splitIntoColumns(top, { artwork: MIN_TARGET_SIZE, controls: 'rest' }, GAP), track };
    }
    const controls = clamp(width * 0.2, MIN_TARGET_SIZE, 60);
    if (height > width) {
        const track = clamp(height * 0.17, 38, 64);
        const hasShelf = height - width - track - controls >= NARROW_SHELF_MIN_HEIGHT;
        return splitIntoRows(
            frame,
            { artwork: hasShelf ? width : 'rest', track, controls, shelf: hasShelf ? 'rest' : 0 },
            4,
        );
    }
    const rows = splitIntoRows(frame, { top: 'rest', controls }, GAP);
    const artwork = Math.min(rows.top.height, width * 0.44);
    return { ...splitIntoColumns(rows.top, { artwork, track: 'rest' }, GAP), controls: rows.controls };
}

/** Returns the frames of `artwork`, `track`, `controls` and, where there is room, a `shelf` of recently played items. */
export function getMusicLayout(width, height) {
    const frame = { left: 0, top: 0, width, height };
    const isOneRow = height < TALL_MIN_HEIGHT;
    if (width < (isOneRow ? ONE_COLUMN_MAX_WIDTH : SIDE_BY_SIDE_MIN_WIDTH) || height > width) {
        return layOutNarrow(frame);
    }
    if (height >= BOTTOM_SHELF_MIN_HEIGHT) {
        const { player, shelf } = splitIntoRows(frame, { player: height * 0.56, shelf: 'rest' }, height * 0.05);
        return { ...layOutSideBySide(player), shelf };
    }
    if (width >= SIDE_SHELF_MIN_WIDTH) {
        const shelfWidth = isOneRow
            ? Math.floor((width - BAR_MIN_WIDTH) / (height + GAP)) * (height + GAP) - GAP
            : height;
        const { player, shelf } = splitIntoColumns(frame, { player: 'rest', shelf: shelfWidth }, GAP);
        return { ...layOutSideBySide(player), shelf };
    }
    return layOutSideBySide(frame);
}

/** Returns `{ itemCount, size, hasTitles }` of a shelf: one row of covers in a wide box, and otherwise two columns. */
export function getShelfLayout(width, height) {
    const getCoverSize = (columnCount) => Math.floor((width + SHELF_GAP) / columnCount - SHELF_GAP);
    if (width < 1.5 * height && getCoverSize(2) >= MIN_TARGET_SIZE) {
        const rowCount = Math.floor((height + SHELF_GAP) / (getCoverSize(2) + SHELF_GAP));
        return { itemCount: 2 * rowCount, size: getCoverSize(2), hasTitles: false };
    }
    const hasTitles = height >= SHELF_TITLES_MIN_HEIGHT;
    const maxSize = Math.floor(height - (hasTitles ? SHELF_TITLE_HEIGHT : 0));
    const itemCount = Math.ceil(width / (maxSize + SHELF_GAP));
    return { itemCount, size: Math.min(maxSize, getCoverSize(itemCount)), hasTitles };
}
