import { colord } from 'colord';
import fc from 'fast-check';

import { createTheme } from '../../../utils/theme';

const channelArbitrary = fc.integer({ min: 0, max: 255 });
const themeArbitrary = fc
    .record({ r: channelArbitrary, g: channelArbitrary, b: channelArbitrary, scheme: fc.constantFrom('light', 'dark') })
    .map(({ scheme, ...channels }) => createTheme({ scheme, accent: colord(channels).toHex(), hasPhoto: false }));

test.each([
    ['onAccent', 'accent'],
    ['accentText', 'sheet'],
    ['errorText', 'elevated'],
    ['textSecondary', 'elevated'],
])('%s has a contrast of 4.5 on %s for any accent', (textKey, backgroundKey) => {
    fc.assert(
        fc.property(themeArbitrary, (theme) => {
            expect(colord(theme[textKey]).contrast(theme[backgroundKey])).toBeGreaterThanOrEqual(4.5);
        }),
    );
});
