import { filterByQuery } from '../../../utils/textSearch';

test.each([
    ['', true],
    ['  KUCHE  lamp ', true],
    ["zoe's", true],
    ['lamp hall', false],
])('whether "%s" matches "Zoë’s Lamp Küche" is %s', (query, expected) => {
    const lamp = { name: 'Zoë’s Lamp Küche' };

    expect(filterByQuery([lamp], query, ({ name }) => name).includes(lamp)).toBe(expected);
});
