import { Buffer } from 'node:buffer';

import fc from 'fast-check';

import { describeHomeDump } from '../../../dev/commands/describeHomeDump';
import { convertHapDump, MAX_DUMP_BYTES, parseHapDump } from '../../../dev/standIns/home/parseHapDump';
import { CHARACTERISTIC_TYPES } from '../../../services/home/characteristicTypes';
import { SERVICE_TYPES } from '../../../services/home/hapTypes';
import { defineAccessory, defineReadOnly, defineService, defineWritable } from '../../support/hapDumps';

const DUMP = [defineAccessory('Küche', [defineService('49', [defineWritable('25', 0), defineReadOnly('23', 'Fan')])])];
const TEXT_WITH_BOM = `\uFEFF${JSON.stringify(DUMP)}`;

test('a byte order mark is ignored', () => {
    expect(parseHapDump(Buffer.from(TEXT_WITH_BOM))).toEqual(DUMP);
});

test('the error for a UTF-16 file names the expected encoding', () => {
    expect(() => parseHapDump(Buffer.from(TEXT_WITH_BOM, 'utf16le'))).toThrow('UTF-8');
});

test('a truncated file is reported as invalid JSON', () => {
    expect(() => parseHapDump(Buffer.from('[{"aid": 1'))).toThrow('Not valid UTF-8 JSON');
});

test('a file over the size limit is refused', () => {
    expect(() => parseHapDump(new Uint8Array(MAX_DUMP_BYTES + 1))).toThrow('50 MB');
});

test('an error names the path of the invalid field', () => {
    expect(() => convertHapDump([{ services: [{ type: '43' }] }])).toThrow('accessories.0.services.0.characteristics');
});

test('an array and an {accessories} object give the same home', () => {
    expect(convertHapDump({ accessories: DUMP })).toEqual(convertHapDump(DUMP));
});

test("a description has the tile's kind, names and wording", async () => {
    expect(await describeHomeDump(DUMP)).toEqual([{ kind: 'light', accessory: 'Küche', name: 'Fan', state: 'Off' }]);
});

test('any combination of service, characteristics and values is described in words', async () => {
    const characteristicTypes = Object.values(CHARACTERISTIC_TYPES).map(({ type }) => type);
    const characteristicArbitrary = fc.record({
        type: fc.constantFrom(...characteristicTypes),
        perms: fc.subarray(['pr', 'pw', 'ev']),
        value: fc.constantFrom(null, undefined, '', 'text', true, false, -1, 0, 1, 2, 3, 4, 21.5, 255),
    });
    const serviceArbitrary = fc.record({
        type: fc.constantFrom('110', ...Object.keys(SERVICE_TYPES)),
        characteristics: fc.array(characteristicArbitrary, { maxLength: 80, size: 'max' }),
    });
    await fc.assert(
        fc.asyncProperty(fc.array(serviceArbitrary), async (services) => {
            for (const { state } of await describeHomeDump([defineAccessory('Accessory', services)])) {
                expect(state).not.toMatch(/^$|NaN|undefined|null|missing/);
            }
        }),
        { numRuns: 40 },
    );
});
