import fc from 'fast-check';

import { parseCoordinates } from '../../../features/weather/utils/parseCoordinates';

const parseLatitudeField = (text, language) => parseCoordinates({ latitude: text, longitude: '7' }, language);

function expectCoordinates(result, latitude, longitude) {
    expect(result).toEqual({
        latitude: { value: expect.closeTo(latitude, 3) },
        longitude: { value: expect.closeTo(longitude, 3) },
    });
}

test.each([
    ['52.52', 52.52],
    ['52,52', 52.52],
    ['\ufeff +52.52\u00a0\n', 52.52],
    ['52.52,', 52.52],
    ['0', 0],
    ['-.5', -0.5],
    ['−33.9', -33.9],
    ['33.9° S', -33.9],
    ['s33,9', -33.9],
    ['-33.9 S', -33.9],
    ['52°31\'12"N', 52.52],
    ['52º 31′ 12″', 52.52],
    ['N 52° 31.2’', 52.52],
    ['52 31 12 N', 52.52],
    ["-0°30'", -0.5],
    ['５２．５２', 52.52],
])('reads the latitude %j', (text, expected) => {
    expectCoordinates(parseLatitudeField(text), expected, 7);
});

test.each([
    '52.52, -13.40',
    '52.52,-13.40',
    '52,52 -13,40',
    '52,52,-13,40',
    '52,52; -13,40',
    '(52.52, -13.4)',
    '52.52\t-13.4',
    '52.52000° N, 13.40000° W',
    '13.4 W 52.52 N',
    '52.52N13.4W',
    'N52.52W13.4',
    'N 52° 31.200 W 013° 24.000',
    '52°31\'12.0"N 13°24\'00.0"W',
    'Lat: 52.52, Long: -13.4',
    'lon=-13.4 lat=52.52',
    'geo:52.52,-13.4?z=11',
    'https://maps.example/place/Park/@52.52,-13.4,14z',
    'https://maps.example/?address=Park&ll=52.52%2C-13.4',
    'https://maps.example/#map=12/52.52/-13.4',
])('reads the pair %j', (text) => {
    expectCoordinates(parseLatitudeField(text), 52.52, -13.4);
});

test('a pair in the longitude field supplies both values', () => {
    expectCoordinates(parseCoordinates({ latitude: '', longitude: '52, 13' }), 52, 13);
});

test.each([
    ['de', 13.4],
    ['fr', -13.4],
])('reads the compass letter O as the language %s means it', (language, longitude) => {
    expectCoordinates(parseLatitudeField('52,52° N, 13,40° O', language), 52.52, longitude);
});

test.each([
    [' ', 'missing'],
    ['Berlin', 'invalid'],
    ['52,52,13', 'invalid'],
    ['-33.9 N', 'invalid'],
    ["52°75'", 'invalid'],
    ['52.52 N, 13.4 O', 'invalid'],
    ['13.4 E', 'wrongAxis'],
    ['90.01', 'outOfRange'],
    ['151.2, -33.9', 'outOfRange'],
])('refuses the latitude %j as %s', (text, error) => {
    expect(parseLatitudeField(text).latitude).toEqual({ error });
});

test('reads back any place in any notation', () => {
    const getLetter = (degrees, letters) => letters[degrees < 0 ? 1 : 0];
    const notations = [
        (degrees) => degrees.toFixed(4),
        (degrees, letters) => `${Math.abs(degrees).toFixed(4)}° ${getLetter(degrees, letters)}`,
        (degrees, letters) => `${getLetter(degrees, letters).toLowerCase()} ${Math.abs(degrees).toFixed(4)}`,
        (degrees, letters) => {
            const seconds = Math.round(Math.abs(degrees) * 3600);
            return `${Math.floor(seconds / 3600)}°${Math.floor(seconds / 60) % 60}′${seconds % 60}″${getLetter(degrees, letters)}`;
        },
    ];
    const createAngleArbitrary = (limit) =>
        fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((value) => value / 1e4);
    const inputArbitrary = fc.record({
        latitude: createAngleArbitrary(90),
        longitude: createAngleArbitrary(180),
        formatAngle: fc.constantFrom(...notations),
        separator: fc.constantFrom(', ', ',', ' ', '; ', '\n', ' / '),
        decimalMark: fc.constantFrom('.', ','),
    });
    fc.assert(
        fc.property(inputArbitrary, ({ latitude, longitude, formatAngle, separator, decimalMark }) => {
            const text = [formatAngle(latitude, 'NS'), formatAngle(longitude, 'EW')].join(separator);
            expectCoordinates(parseLatitudeField(text.replaceAll('.', decimalMark)), latitude, longitude);
        }),
        { numRuns: 1000 },
    );
});

test('any text gives an error or a latitude in range', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789.,- °\'"NSEW') });
    fc.assert(
        fc.property(textArbitrary, (text) => {
            const { error, value } = parseLatitudeField(text).latitude;
            expect(Boolean(error) || Math.abs(value) <= 90).toBe(true);
        }),
        { numRuns: 1000 },
    );
});
