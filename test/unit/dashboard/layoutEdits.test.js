import { MAX_PAGE_COUNT } from '../../../constants/grid';
import {
    addTile,
    findTile,
    insertPage,
    placeTile,
    removePage,
    updateTile,
} from '../../../features/dashboard/layout/layoutEdits';
import { swapTiles } from '../../../features/dashboard/layout/packedEdits';
import { stepPage, stepPosition } from '../../../features/dashboard/layout/stepEdits';
import { createTile } from '../../../features/tileDefinitions';
import { buildConfig } from '../../support/configFixtures';
import { buildSharedLayout, describePages } from '../../support/layoutArbitraries';

const FULL_PAGE = { a: [0, 0, 6, 4], b: [6, 0, 2, 4], c: [0, 4, 4, 2], d: [4, 4, 4, 2] };

test('a covered tile goes to the nearest free position and the others stay', () => {
    const layout = buildSharedLayout({ a: [0, 0, 1, 1], b: [7, 5, 1, 1], c: [7, 4, 1, 1] });

    expect(describePages(placeTile(layout, 'a', { x: 7, y: 5 }))).toEqual([
        { a: [7, 5, 1, 1], b: [6, 5, 1, 1], c: [7, 4, 1, 1] },
    ]);
});

test('tiles of equal size exchange positions on a full page', () => {
    const [page] = describePages(placeTile(buildSharedLayout(FULL_PAGE), 'c', { x: 4 }));

    expect(page).toMatchObject({ c: FULL_PAGE.d, d: FULL_PAGE.c });
});

test('a move is refused when a covered tile has no room', () => {
    expect(placeTile(buildSharedLayout(FULL_PAGE), 'c', { y: 0 })).toBeNull();
});

test('a move to the same cell returns the same layout', () => {
    const layout = buildSharedLayout(FULL_PAGE);

    expect(placeTile(layout, 'a', { x: -2 })).toBe(layout);
});

test('a new tile skips a full page', () => {
    const layout = addTile(buildSharedLayout(FULL_PAGE), createTile('clock', { id: 'new' }), 0);

    expect(findTile(layout, 'new').pageIndex).toBe(1);
});

test('a page past the limit is refused', () => {
    expect(insertPage(buildSharedLayout(...Array(MAX_PAGE_COUNT).fill({})), 0)).toBeNull();
});

test('removing the only page leaves an empty one', () => {
    expect(describePages(removePage(buildSharedLayout(FULL_PAGE), 0))).toEqual([{}]);
});

test('a patch of one config key keeps the others', () => {
    const [layout] = buildConfig({ tiles: [{ id: 'solar', kind: 'solar', config: { role: 'grid' } }] }).layouts;

    const { tile } = findTile(updateTile(layout, 'solar', { config: { unit: 'kW' } }), 'solar');

    expect(tile.config).toMatchObject({ role: 'grid', unit: 'kW' });
});

test('a step on a full page passes the whole neighbour', () => {
    const [page] = describePages(stepPosition(buildSharedLayout(FULL_PAGE), 'c', 'x', 1));

    expect(page).toMatchObject({ c: FULL_PAGE.d, d: FULL_PAGE.c });
});

test('a step to the previous page skips a full one', () => {
    const layout = stepPage(buildSharedLayout({}, FULL_PAGE, { e: [3, 3, 1, 1] }), 'e', -1);

    expect(findTile(layout, 'e').pageIndex).toBe(0);
});

test('swapping adjacent tiles of different widths leaves their neighbour alone', () => {
    const layout = buildSharedLayout({ wide: [0, 0, 2, 1], narrow: [2, 0, 1, 1], neighbor: [3, 0, 1, 1] });

    expect(describePages(swapTiles(layout, 'wide', 'narrow'))).toEqual([
        { narrow: [0, 0, 1, 1], wide: [1, 0, 2, 1], neighbor: [3, 0, 1, 1] },
    ]);
});
