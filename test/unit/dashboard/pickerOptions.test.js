import {
    listSourceOptions,
    omitPlacedOptions,
    searchOptions,
    sortByRoom,
} from '../../../features/dashboard/picker/pickerOptions';
import { createTile, getTileDefinition } from '../../../features/tileDefinitions';

const GATE = { id: 'gate', type: 'garageDoor', name: 'Gate', roomName: 'Garden', characteristics: {} };

function listUnplacedTitles(kind, sources, tiles) {
    const options = listSourceOptions(getTileDefinition(kind), { devices: [], cameras: [], ...sources });
    return omitPlacedOptions(options, tiles, (id) => id).map(({ title }) => title);
}

test.each([
    ['kuche', 'Küche'],
    ['KÜCHE', 'Kuche'],
    ['  floor   lamp ', 'Floor Lamp'],
    ['floorlamp', 'Floor Lamp'],
    ['lamp attic', 'Floor Lamp'],
    ['lazienka', 'Łazienka'],
    ['isik', 'Işık'],
    ['strasse', 'Straße'],
    ["anna's", 'Anna’s lamp'],
    ['ＴＶ', 'TV'],
    ['거실', '거실 조명'],
    ['(left', 'Lamp (left)'],
])('the query %p finds %p', (query, title) => {
    const options = [title, 'Other'].map((optionTitle) => ({ kind: 'light', roomName: 'Attic', title: optionTitle }));

    expect(searchOptions(options, query)).toMatchObject([{ title }]);
});

test('a gate with a lock tile is still offered as a security member', () => {
    const tiles = [createTile('lock', { accessoryIds: [GATE.id] })];

    expect(listUnplacedTitles('lock', { devices: [GATE] }, tiles)).toEqual([]);
    expect(listUnplacedTitles('security', { devices: [GATE] }, tiles)).toEqual(['Gate']);
});

test('a saved RTSP camera is offered until it has a tile', () => {
    const cameras = [
        { id: 'drive', name: 'Drive' },
        { id: 'porch', name: 'Porch' },
    ];
    const tiles = [createTile('camera', { config: { cameraId: 'drive' } })];

    expect(listUnplacedTitles('camera', { cameras }, tiles)).toEqual(['Porch']);
});

test('rooms are sorted by the value of their numbers', () => {
    const options = ['Room 10', '', 'Room 2'].map((roomName) => ({ roomName }));

    expect(sortByRoom(options).map(({ roomName }) => roomName)).toEqual(['', 'Room 2', 'Room 10']);
});
