import { matchesQuery } from '../../../utils/textSearch';

test.each([
    ['', true],
    ['  KUCHE  lamp ', true],
    ["zoe's", true],
    ['lamp hall', false],
])('whether "%s" matches "Zoë’s Lamp Küche" is %s', (query, expected) => {
    expect(matchesQuery('Zoë’s Lamp Küche', query)).toBe(expected);
});
