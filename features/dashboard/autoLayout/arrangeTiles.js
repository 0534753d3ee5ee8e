import chunk from 'lodash/chunk';
import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import { TABLET_COLUMN_COUNT, TABLET_ROW_COUNT } from '../../../constants/grid';

// A page is divided into horizontal bands. A block is one tall tile or two stacked short ones, as high as a band.
// Blocks are distributed over the bands in order, and widened until each band spans the page.

const BAND_HEIGHT = 2;
const BANDS_PER_PAGE = TABLET_ROW_COUNT / BAND_HEIGHT;
const PENALTIES = { sharedBand: 5, groupAcrossBands: 30, groupAcrossPages: 60, missingBand: 70, narrowedBlock: 80 };
/** A block at least this wide can lose one column, which lets any three blocks share a band. */
const MIN_SHRINKABLE_WIDTH = 3;

const isShrinkable = (block) => block.width >= MIN_SHRINKABLE_WIDTH;

function createBlocks(tiles, groupIndex) {
    const [tallTiles, shortTiles] = partition(tiles, ({ h }) => h >= BAND_HEIGHT);
    return [...chunk(tallTiles, 1), ...chunk(shortTiles, BAND_HEIGHT)].map((blockTiles) => ({
        tiles: blockTiles,
        groupIndex,
        width: Math.max(...blockTiles.map(({ w }) => w)),
    }));
}

/** Returns the cost of making `band` as wide as the page. One block cannot be, because no tile is that wide. */
function getFitCost(band) {
    const slack = TABLET_COLUMN_COUNT - sumBy(band, 'width');
    if (band.length === 1 || -slack > band.filter(isShrinkable).length) {
        return Infinity;
    }
    return slack < 0 ? -slack * PENALTIES.narrowedBlock : slack ** 2;
}

/** Splits `blocks` into the bands with the least stretching and the fewest split groups, by dynamic programming. */
function breakIntoBands(blocks) {
    // solutions[start][slot] covers the blocks from index `start`, where the next band is number `slot` of its page.
    const solutions = [];
    solutions[blocks.length] = range(BANDS_PER_PAGE).map((slot) => ({
        cost: ((BANDS_PER_PAGE - slot) % BANDS_PER_PAGE) * PENALTIES.missingBand,
        bands: [],
    }));

    function evaluateBand(start, end, slot) {
        const band = blocks.slice(start, end);
        const nextSlot = (slot + 1) % BANDS_PER_PAGE;
        const splitPenalty = nextSlot === 0 ? PENALTIES.groupAcrossPages : PENALTIES.groupAcrossBands;
        const rest = solutions[end][nextSlot];
        const cost =
            getFitCost(band) +
            (band.at(-1).groupIndex - band[0].groupIndex) ** 2 * PENALTIES.sharedBand +
            (blocks[end]?.groupIndex === band.at(-1).groupIndex ? splitPenalty : 0);
        return { cost: cost + rest.cost, bands: [band, ...rest.bands] };
    }

    for (let start = blocks.length - 1; start >= 0; start -= 1) {
        const ends = range(start + 1, Math.min(blocks.length, start + TABLET_COLUMN_COUNT) + 1);
        solutions[start] = range(BANDS_PER_PAGE).map((slot) =>
            minBy(
                ends.map((end) => evaluateBand(start, end, slot)),
                'cost',
            ),
        );
    }
    return solutions[0][0].bands;
}

/** Returns the width of each block of `band`. Spare columns go to the narrowest, stacks first. */
function justifyBand(band) {
    const excessWidth = Math.max(0, sumBy(band, 'width') - TABLET_COLUMN_COUNT);
    const narrowedBlocks = sortBy(band, ({ width }) => -width).slice(0, excessWidth);
    const widths = band.map((block) => block.width - (narrowedBlocks.includes(block) ? 1 : 0));
    for (let slack = TABLET_COLUMN_COUNT - sum(widths); slack > 0; slack -= 1) {
        const index = minBy(range(band.length), (blockIndex) => widths[blockIndex] - band[blockIndex].tiles.length / 2);
        widths[index] += 1;
    }
    return widths;
}

function placeBand(band, slot) {
    const widths = justifyBand(band);
    return band.flatMap(({ tiles }, blockIndex) => {
        const x = sum(widths.slice(0, blockIndex));
        const w = widths[blockIndex];
        const h = BAND_HEIGHT / tiles.length;
        return tiles.map((tile, index) => ({ ...tile, x, y: slot * BAND_HEIGHT + index * h, w, h }));
    });
}

/** Places `tileGroups` on tablet pages in order, keeping each group together. Returns the tiles of each page. */
export function arrangeTiles(tileGroups) {
    const bands = breakIntoBands(tileGroups.flatMap(createBlocks));
    return chunk(bands, BANDS_PER_PAGE).map((pageBands) => pageBands.flatMap(placeBand));
}
