import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import { computeGeometry } from '../../../features/dashboard/layout/geometry';
import { getArea } from '../../../features/dashboard/layout/gridPlacement';
import { insertPage } from '../../../features/dashboard/layout/layoutEdits';
import { joinLayouts, splitLayout } from '../../../features/dashboard/layout/separateLayouts';
import { listTiles } from '../../../stores/configQueries';
import { findLayoutViolation } from '../../../stores/layoutValidation';
import { buildSharedLayout, layoutArbitrary, VIEWPORTS } from '../../support/layoutArbitraries';

const computePhoneGeometry = (layout) => computeGeometry({ layout, formFactor: 'phone', viewport: VIEWPORTS.phone });

test('a phone shows the pages one after another in reading order', () => {
    const layout = buildSharedLayout({ c: [0, 4, 5, 1], b: [6, 0, 1, 1], a: [2, 0, 1, 1] }, { d: [0, 0, 2, 1] });

    expect(computePhoneGeometry(layout).placements.map(({ tile }) => tile.id)).toEqual(['a', 'b', 'c', 'd']);
});

test('packed tiles stay within two columns and never overlap', () => {
    fc.assert(
        fc.property(layoutArbitrary, (layout) => {
            const pages = computePhoneGeometry(layout).pages.map(({ id, cells }) => ({
                id,
                tiles: cells.map((cell) => ({ ...cell, id: cell.tile.id })),
            }));

            expect(findLayoutViolation({ formFactor: 'phone', pages })).toBeNull();
        }),
    );
});

test('a packed page that another follows has no gap', () => {
    fc.assert(
        fc.property(layoutArbitrary, (layout) => {
            const { pages } = computePhoneGeometry(insertPage(layout, layout.pages.length));

            expect(pages.map(({ cells }) => sumBy(cells, getArea))).toEqual(pages.map(({ rowCount }) => 2 * rowCount));
        }),
    );
});

test('a narrow tile at the very end keeps its width', () => {
    expect(computePhoneGeometry(buildSharedLayout({ a: [3, 3, 1, 1] })).placements).toMatchObject([{ w: 1, h: 1 }]);
});

test('the separate phone layout keeps the id and createdAt of each tile', () => {
    const listIdentities = (layout) => listTiles({ layouts: [layout] }).map(({ id, createdAt }) => id + createdAt);
    fc.assert(
        fc.property(layoutArbitrary, (layout) => {
            const [, phoneLayout] = splitLayout(layout);

            expect(listIdentities(phoneLayout).sort()).toEqual(listIdentities(layout).sort());
        }),
    );
});

test('joining separate layouts keeps the pages of the tablet', () => {
    const layout = buildSharedLayout({ a: [3, 3, 5, 1] });

    expect(joinLayouts(splitLayout(layout))).toMatchObject({ formFactor: 'shared', pages: layout.pages });
});
