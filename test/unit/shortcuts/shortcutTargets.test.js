import { findTarget, listCameraTargets } from '../../../features/shortcuts/utils/shortcutTargets';

const createCamera = (id, name, roomName) => ({ id, name, roomName, type: 'camera' });

test.each(["Zoë's room", '  zoë’s   ROOM ', "Zoe\u0308's room"])('"%s" finds its target', (name) => {
    expect(findTarget([{ id: 'a', name: "Zoë's room" }], name).id).toBe('a');
});

test('part of a name finds nothing', () => {
    expect(findTarget([{ id: 'a', name: 'Open gate' }], 'Open')).toBeUndefined();
});

test('a name that two targets share is refused', () => {
    const targets = [createCamera('a', 'Gate'), createCamera('b', 'gate')];
    expect(() => findTarget(targets, 'Gate')).toThrow('ambiguousName');
});

test('home cameras that share a name are told apart by room', () => {
    const devices = [
        createCamera('a', 'Eye', 'Hall'),
        createCamera('b', 'Eye', 'Shed'),
        createCamera('c', 'Bell', 'Hall'),
    ];
    expect(listCameraTargets([], devices).map(({ name }) => name)).toEqual(['Eye (Hall)', 'Eye (Shed)', 'Bell']);
});
