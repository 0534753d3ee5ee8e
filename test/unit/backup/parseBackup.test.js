import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';

import { BackupError, explainBackupError } from '../../../features/backup/BackupError';
import { parseBackup } from '../../../features/backup/format/parseBackup';
import backup from '../../fixtures/format1/backup.json';

const TEXT = JSON.stringify(backup);
const TILE = 'config.layouts.0.pages.0.tiles.1';

const editBackup = (path, value) => JSON.stringify(set(cloneDeep(backup), path, value));

/** Returns the message for a refused `text`, or null for an accepted one. */
function getRefusal(text) {
    try {
        parseBackup(text);
        return null;
    } catch (error) {
        expect(error).toBeInstanceOf(BackupError);
        return explainBackupError(error);
    }
}

test.each([
    ['a byte order mark', `\ufeff${TEXT}`],
    ['CRLF line ends', JSON.stringify(backup, null, 2).replaceAll('\n', '\r\n')],
    ['tabs and blank lines', `\n\n${JSON.stringify(backup, null, '\t')}\n \n`],
    ['escaped slashes', TEXT.replaceAll('/', '\\/')],
])('a backup saved with %s reads the same', (_, text) => {
    expect(parseBackup(text)).toEqual(parseBackup(TEXT));
});

test.each([
    ['no content', '', /cut short/],
    ['plain text', 'Shopping list', /not a Sconce backup/],
    ['JSON null', 'null', /not a Sconce backup/],
    ["another app's JSON", '{"version":1}', /not a Sconce backup/],
    ['a syntax error', TEXT.replace('"version":', '"version"='), /not valid JSON/],
    ['a newer version', '{"format":"sconce-backup","version":2}', /newer version/],
    ['overlapping tiles', editBackup(`${TILE}.x`, 0), /tiles that overlap/],
    ['a tile off the page', editBackup(`${TILE}.x`, 7), /outside its page/],
    ['a repeated tile id', editBackup(`${TILE}.id`, 'tile-1'), /same item twice/],
    ['a repeated camera', editBackup('config.cameras.1', backup.config.cameras[0]), /same item twice/],
    ['an unknown tile kind', editBackup(`${TILE}.kind`, 'toaster'), `${TILE}.kind`],
    ['a parent directory in a path', editBackup('config.floorPlans.0.imagePath', 'images/../../a.png'), /file outside/],
    ['an absolute path', editBackup('config.settings.backgroundPath', '/var/a.jpg'), /file outside/],
    ['a path among the images', editBackup(['images', '../a.jpg'], backup.images['images/dusk.jpg']), /file outside/],
    ['an image that is not base64', editBackup(['images', 'images/dusk.jpg'], '/9j/!!!!'), /damaged picture/],
    ['an image that is text', editBackup(['images', 'images/dusk.jpg'], 'aGVsbG8h'), /damaged picture/],
    ['a camera without a host', editBackup('config.cameras.0.url', 'rtsp://'), /address is not valid/],
])('a file with %s is refused with its cause', (_, text, expectedMessage) => {
    expect(getRefusal(text)).toMatch(expectedMessage);
});

test('a backup cut at any length reads as cut short', () => {
    const lengths = fc.nat({ max: TEXT.length - 1 });
    fc.assert(fc.property(lengths, (length) => expect(getRefusal(TEXT.slice(0, length))).toMatch(/cut short/)));
});

test('any value in any field is accepted or refused with a message', () => {
    const paths = ['version', 'images', 'config', 'config.layouts', 'config.layouts.0.pages', TILE, `${TILE}.w`];
    const property = fc.property(fc.constantFrom(...paths, 'config.cameras.0'), fc.jsonValue(), (path, value) => {
        expect(getRefusal(editBackup(path, value)) ?? 'accepted').toMatch(/^(accepted|This backup)/);
    });
    fc.assert(property);
});

test('an image of 30 MB is accepted', () => {
    expect(getRefusal(editBackup(['images', 'images/dusk.jpg'], `/9j/${'A'.repeat(40e6)}`))).toBeNull();
});

test.each([
    ['rtsp://admin:hunter2@127.0.0.1/live', 'rtsp://127.0.0.1/live'],
    ['rtsp://127.0.0.1/live?user=admin&password=hunter2', 'rtsp://127.0.0.1/live?user=admin&password={password}'],
])('the password in %s is discarded', (url, expectedUrl) => {
    const text = editBackup('config.cameras.0', { ...backup.config.cameras[0], url, username: '', passwordRef: null });
    const [camera] = parseBackup(text).config.cameras;
    expect(camera).toMatchObject({ url: expectedUrl, username: 'admin', passwordRef: 'camera.yard' });
});
