import fc from 'fast-check';
import difference from 'lodash/difference';

import { dropCorner, dropTile } from '../../../features/dashboard/layout/dropTargets';
import { computeGeometry } from '../../../features/dashboard/layout/geometry';
import { addTile, insertPage, removePage, removeTile } from '../../../features/dashboard/layout/layoutEdits';
import { convertToPhoneLayout } from '../../../features/dashboard/layout/separateLayouts';
import { listPlacementSteppers } from '../../../features/dashboard/tileSettings/placementSteppers';
import { createTile, tileDefinitions } from '../../../features/tileDefinitions';
import { listTiles } from '../../../stores/configQueries';
import { createConfigSchema } from '../../../stores/configSchema';
import { layoutArbitrary, rectangleArbitrary, VIEWPORTS } from '../../support/layoutArbitraries';

const layoutSchema = createConfigSchema(tileDefinitions).shape.layouts.element;
const pointArbitrary = fc.record({ x: fc.integer({ min: -200, max: 1400 }), y: fc.integer({ min: -200, max: 3000 }) });
const editArbitrary = fc.record({
    name: fc.constantFrom('drop', 'drop', 'resize', 'step', 'step', 'add', 'remove', 'insertPage', 'removePage'),
    tileSeed: fc.nat(),
    choiceSeed: fc.nat(),
    point: pointArbitrary,
    rectangle: rectangleArbitrary,
    step: fc.constantFrom(-1, 1),
});
const SETUPS = [
    ['a tablet', 'tablet', layoutArbitrary],
    ['a phone with the shared layout', 'phone', layoutArbitrary],
    ['a phone with its own layout', 'phone', layoutArbitrary.map(convertToPhoneLayout)],
];

const listTileIds = (layout) => listTiles({ layouts: [layout] }).map(({ id }) => id);
const listSizes = (layout) => listTiles({ layouts: [layout] }).map(({ id, w, h }) => `${id} ${w}×${h}`);

/** Returns the edited layout or null, and the ids of the tiles that the edit is meant to add and remove. */
function runEdit(layout, formFactor, { name, tileSeed, choiceSeed, point, rectangle, step }) {
    const tileIds = listTileIds(layout);
    const tileId = tileIds[tileSeed % tileIds.length];
    const pageIndex = choiceSeed % layout.pages.length;
    const geometry = computeGeometry({ layout, formFactor, viewport: VIEWPORTS[formFactor], isEditing: true });

    switch (tileId ? name : 'add') {
        case 'drop':
            return { nextLayout: dropTile(geometry, tileId, { corner: point, point, pageIndex }) };
        case 'resize':
            return { nextLayout: dropCorner(geometry, tileId, { width: point.x, height: point.y / 4 }) };
        case 'step': {
            const steppers = listPlacementSteppers(layout, tileId, formFactor);
            return { nextLayout: steppers[choiceSeed % steppers.length].applyStep(step) };
        }
        case 'remove':
            return { nextLayout: removeTile(layout, tileId), removedIds: [tileId] };
        case 'insertPage':
            return { nextLayout: insertPage(layout, pageIndex) };
        case 'removePage':
            return {
                nextLayout: removePage(layout, pageIndex),
                removedIds: layout.pages[pageIndex].tiles.map(({ id }) => id),
            };
        default: {
            const tile = createTile('clock', rectangle);
            return { nextLayout: addTile(layout, tile, pageIndex), addedIds: [tile.id] };
        }
    }
}

describe.each(SETUPS)('on %s', (_, formFactor, initialLayoutArbitrary) => {
    test('no sequence of edits makes a tile overlap, leave its bounds or vanish', () => {
        const editsArbitrary = fc.array(editArbitrary, { maxLength: 25, size: 'max' });
        fc.assert(
            fc.property(initialLayoutArbitrary, editsArbitrary, (initialLayout, edits) => {
                let layout = initialLayout;
                for (const edit of edits) {
                    const { nextLayout, addedIds = [], removedIds = [] } = runEdit(layout, formFactor, edit);
                    const expectedIds = [...difference(listTileIds(layout), removedIds), ...addedIds];
                    layout = nextLayout ?? layout;

                    expect(layoutSchema.safeParse(layout).error).toBeUndefined();
                    expect(listTileIds(layout).sort()).toEqual(expectedIds.sort());
                }
            }),
        );
    });

    test('a drop changes no stored size', () => {
        fc.assert(
            fc.property(initialLayoutArbitrary, editArbitrary, (layout, edit) => {
                const { nextLayout } = runEdit(layout, formFactor, { ...edit, name: 'drop' });
                fc.pre(nextLayout !== null);

                expect(listSizes(nextLayout).sort()).toEqual(listSizes(layout).sort());
            }),
        );
    });
});
