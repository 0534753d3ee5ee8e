import fc from 'fast-check';

import { planCellGrid, splitTileContent } from '../../../utils/tileLayout';

const GAP = 6;
const MIN_CELL = { width: 44, height: 44 };
const widthArbitrary = fc.integer({ min: 90, max: 1000 });
const heightArbitrary = fc.integer({ min: 70, max: 600 });

test('the two parts of a split tile fill its content box', () => {
    fc.assert(
        fc.property(widthArbitrary, heightArbitrary, (width, height) => {
            const split = splitTileContent(width, height);
            fc.pre(split !== null);
            const side = split.isRow ? 'width' : 'height';
            expect(split.summary[side] + split.gap + split.aside[side]).toBe({ width, height }[side]);
        }),
    );
});

test('the second part of a split tile holds four targets of 44 points', () => {
    fc.assert(
        fc.property(widthArbitrary, heightArbitrary, (width, height) => {
            const split = splitTileContent(width, height);
            fc.pre(split !== null);
            expect(planCellGrid({ itemCount: 4, box: split.aside, minCell: MIN_CELL, gap: GAP }).cellCount).toBe(4);
        }),
    );
});

test('no cell of a grid is smaller than the minimum', () => {
    fc.assert(
        fc.property(widthArbitrary, heightArbitrary, fc.integer({ min: 1, max: 80 }), (width, height, itemCount) => {
            const grid = planCellGrid({ itemCount, box: { width, height }, minCell: MIN_CELL, gap: GAP });
            expect(Math.min(grid.cellWidth, grid.cellHeight)).toBeGreaterThanOrEqual(44);
        }),
    );
});
