const ONE_ROW_MAX_HEIGHT = 150;
const TWO_ROW_MAX_HEIGHT = 275;
const ONE_COLUMN_MAX_WIDTH = 185;
const STRIP_MIN_WIDTH = 340;
const SPLIT_MIN_WIDTH = 490;
const WIDE_STRIP_MIN_WIDTH = 620;
const DAY_ROWS_MIN_HEIGHT = 400;
const FOOTER_HEIGHT = 16;

function layOutStrip(width, height) {
    if (width < STRIP_MIN_WIDTH) {
        return { current: { left: 0, top: 0, width, height } };
    }
    const currentWidth = width >= WIDE_STRIP_MIN_WIDTH ? width * 0.38 : 116;
    const left = currentWidth + 8;
    return {
        current: { left: 0, top: 0, width: currentWidth, height },
        dayColumns: { left, top: 0, width: width - left, height },
    };
}

/** Stacks sections above the footer. `shares` maps each section's name to its fraction of the height. */
function stackSections(shares, width, height) {
    const names = Object.keys(shares);
    const gap = Math.round(height * 0.025);
    const sharedHeight = height - FOOTER_HEIGHT - gap * names.length;
    const frames = {};
    let top = 0;
    for (const name of names) {
        frames[name] = { left: 0, top, width, height: Math.floor(sharedHeight * shares[name]) };
        top += frames[name].height + gap;
    }
    return { ...frames, footer: { left: 0, top: height - FOOTER_HEIGHT, width, height: FOOTER_HEIGHT } };
}

function layOutSplit(width, height) {
    const daysWidth = Math.round(width * 0.39);
    const mainWidth = width - daysWidth - Math.round(width * 0.04);
    const shares =
        height >= DAY_ROWS_MIN_HEIGHT ? { current: 0.33, details: 0.15, hours: 0.52 } : { current: 0.4, hours: 0.6 };
    return {
        ...stackSections(shares, mainWidth, height),
        dayRows: { left: width - daysWidth, top: 0, width: daysWidth, height },
    };
}

/**
 * Returns the frame `{ left, top, width, height }` of each section that fits a content box of `width` by `height`:
 * `current`, and some of `details`, `hours`, `dayColumns`, `dayRows` and `footer`.
 */
export function getWeatherLayout(width, height) {
    if (height < ONE_ROW_MAX_HEIGHT) {
        return layOutStrip(width, height);
    }
    if (width >= SPLIT_MIN_WIDTH) {
        return layOutSplit(width, height);
    }
    if (width < ONE_COLUMN_MAX_WIDTH) {
        const currentShare = Math.min(0.48, (width * 0.95) / height);
        return stackSections({ current: currentShare, dayRows: 1 - currentShare }, width, height);
    }
    if (height < TWO_ROW_MAX_HEIGHT) {
        return stackSections({ current: 0.46, dayColumns: 0.54 }, width, height);
    }
    if (height < DAY_ROWS_MIN_HEIGHT) {
        return stackSections({ current: 0.28, hours: 0.4, dayColumns: 0.32 }, width, height);
    }
    return stackSections({ current: 0.21, hours: 0.31, dayRows: 0.48 }, width, height);
}
