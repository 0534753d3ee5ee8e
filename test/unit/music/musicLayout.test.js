import fc from 'fast-check';

import { MIN_TARGET_SIZE } from '../../../constants/metrics';
import { getMusicLayout, getShelfLayout } from '../../../features/music/utils/musicLayout';
import { contentBoxArbitrary, listMisplacedFrames } from '../../support/tileFrames';

test('sections stay inside the tile and apart', () => {
    fc.assert(
        fc.property(contentBoxArbitrary, (box) => {
            expect(listMisplacedFrames(getMusicLayout(box.width, box.height), box)).toEqual([]);
        }),
    );
});

test('every tile has room for a full-size play button', () => {
    fc.assert(
        fc.property(contentBoxArbitrary, (box) => {
            const { controls } = getMusicLayout(box.width, box.height);
            expect(Math.min(controls.width, controls.height)).toBeGreaterThanOrEqual(MIN_TARGET_SIZE);
        }),
    );
});

test('a shelf holds at least one cover that is large enough to tap', () => {
    fc.assert(
        fc.property(contentBoxArbitrary, (box) => {
            const { shelf } = getMusicLayout(box.width, box.height);
            fc.pre(shelf !== undefined);
            const { itemCount, size } = getShelfLayout(shelf.width, shelf.height);
            expect(itemCount).toBeGreaterThan(0);
            expect(size).toBeGreaterThanOrEqual(MIN_TARGET_SIZE);
        }),
    );
});
