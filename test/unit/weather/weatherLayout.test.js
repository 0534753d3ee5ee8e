import fc from 'fast-check';

import { getWeatherLayout } from '../../../features/weather/utils/weatherLayout';
import { contentBoxArbitrary, listMisplacedFrames } from '../../support/tileFrames';

test('sections stay inside the tile and apart', () => {
    fc.assert(
        fc.property(contentBoxArbitrary, (box) => {
            expect(listMisplacedFrames(getWeatherLayout(box.width, box.height), box)).toEqual([]);
        }),
    );
});
