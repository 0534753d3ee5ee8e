import { formatNumber, formatPercent } from '../../../utils/format';

const { NumberFormat } = Intl;

// On iOS, Hermes formats with NSNumberFormatter, which rounds a tie to the even digit.
jest.spyOn(Intl, 'NumberFormat').mockImplementation(
    (tag, options) => new NumberFormat(tag, { ...options, roundingMode: 'halfEven' }),
);

test.each([
    [22.5, 0, '23'],
    [21.25, 1, '21.3'],
    [-0.5, 0, '-1'],
    [-0.04, 1, '0.0'],
])('%d with %d decimals is shown as %s', (value, fractionDigits, expectedText) => {
    expect(formatNumber(value, fractionDigits)).toBe(expectedText);
});

test('a percentage rounds a tie up', () => {
    expect(formatPercent(12.5)).toBe('13%');
});
