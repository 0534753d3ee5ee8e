import fc from 'fast-check';

import { DAY_PERIOD_RATIO, getClockLayout, splitTime } from '../../../features/clock/utils/clockLayout';
import { estimateTextWidth } from '../../../utils/textFit';
import { contentBoxArbitrary } from '../../support/tileFrames';

test.each([
    ['14:05', { prefix: '', digits: '14:05', suffix: '' }],
    ['2:05\u202fPM', { prefix: '', digits: '2:05', suffix: 'PM' }],
    ['오후 2:05', { prefix: '오후', digits: '2:05', suffix: '' }],
    ['14 h 05', { digits: '14 h 05', hour: '14', minute: '05' }],
    ['١٤:٠٥', { digits: '١٤:٠٥', hour: undefined }],
])('splits the time %s', (text, expected) => {
    expect(splitTime(text)).toMatchObject(expected);
});

test('the time fits the width of every tile', () => {
    fc.assert(
        fc.property(contentBoxArbitrary, fc.constantFrom('1:05 AM', '12:58 PM', '23:59'), (box, text) => {
            const time = splitTime(text);
            const { name, timeSize } = getClockLayout({ ...box, time, dateText: 'Wednesday, September 30' });
            const rowWidth =
                estimateTextWidth(time.digits, timeSize) + estimateTextWidth(time.suffix, timeSize * DAY_PERIOD_RATIO);
            expect(name === 'column' ? estimateTextWidth(time.minute, timeSize) : rowWidth).toBeLessThan(
                box.width + 0.01,
            );
        }),
    );
});
