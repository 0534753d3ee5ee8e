import fc from 'fast-check';
import range from 'lodash/range';

import { createReorderBuffer, MAX_HELD_PACKETS, MAX_HOLD_MS } from '../../../services/rtsp/reorderBuffer';
import { createRtpReader } from '../../../services/rtsp/rtpReader';
import { buildRtpPacket } from './support/rtpPackets';

describe('createRtpReader', () => {
    function readPackets(...packetFields) {
        const events = [];
        const readPacket = createRtpReader(96, {
            readPayload: (bytes, start, end) => events.push([...bytes.subarray(start, end)]),
            handleLoss: () => events.push('loss'),
        });
        packetFields
            .map((fields, sequenceNumber) => buildRtpPacket({ sequenceNumber, ...fields }))
            .forEach((packet) => readPacket(packet, 0, packet.length));
        return events;
    }

    test.each([
        ['a CSRC list', 0x01, [9, 9, 9, 9, 5]],
        ['a header extension', 0x10, [0xab, 0xac, 0, 1, 9, 9, 9, 9, 5]],
        ['padding', 0x20, [5, 0, 0, 3]],
    ])('removes %s', (_name, flags, payload) => {
        expect(readPackets({ flags, payload })).toEqual([[5]]);
    });

    test('reports a gap in the sequence numbers', () => {
        expect(readPackets({ payload: [1] }, { payload: [2], sequenceNumber: 2 })).toEqual([[1], 'loss', [2]]);
    });

    test('counts a truncated packet as lost', () => {
        const truncatedPacket = { flags: 0x10, payload: [0, 0, 0, 9] };
        expect(readPackets({ payload: [1] }, truncatedPacket, { payload: [2] })).toEqual([[1], 'loss', [2]]);
    });

    test('skips a private packet without a loss', () => {
        expect(readPackets({ payload: [1] }, { payload: [9], payloadType: 50 }, { payload: [2] })).toEqual([[1], [2]]);
    });

    test('accepts a payload type that differs from the SDP', () => {
        expect(readPackets({ payload: [1], payloadType: 98 })).toEqual([[1]]);
    });

    test('never reports a payload outside a random packet', () => {
        fc.assert(
            fc.property(fc.nat(0x3f), fc.uint8Array({ maxLength: 90, max: 8, size: 'max' }), (flags, rest) => {
                const packet = Uint8Array.of(0x80 | flags, ...rest);
                const readPayload = jest.fn();
                createRtpReader(96, { readPayload })(packet, 0, packet.length);
                return readPayload.mock.calls.every(
                    ([, start, end]) => start >= 12 && start < end && end <= packet.length,
                );
            }),
        );
    });
});

describe('createReorderBuffer', () => {
    function createTestBuffer() {
        jest.useFakeTimers();
        const output = [];
        const addPacket = createReorderBuffer((packet) => output.push((packet[2] << 8) | packet[3]));
        const addNumbers = (numbers) =>
            numbers.forEach((sequenceNumber) => addPacket(buildRtpPacket({ sequenceNumber, payload: [] })));
        return { output, addNumbers };
    }

    test('restores any order across the wrap of the sequence number', () => {
        const numbers = range(65530, 65545).map((number) => number & 0xffff);
        const [first, ...rest] = numbers;
        fc.assert(
            fc.property(fc.shuffledSubarray(rest, { minLength: rest.length }), (shuffledNumbers) => {
                const { output, addNumbers } = createTestBuffer();
                addNumbers([first, ...shuffledNumbers]);
                expect(output).toEqual(numbers);
            }),
        );
    });

    test('drops duplicates', () => {
        const { output, addNumbers } = createTestBuffer();
        addNumbers([1, 2, 2, 1, 3]);
        expect(output).toEqual([1, 2, 3]);
    });

    test('skips a gap after the hold time', () => {
        const { output, addNumbers } = createTestBuffer();
        addNumbers([1, 3]);
        jest.advanceTimersByTime(MAX_HOLD_MS + 1);
        addNumbers([4]);
        expect(output).toEqual([1, 3, 4]);
    });

    test('follows a restart of the numbering once it is full', () => {
        const { output, addNumbers } = createTestBuffer();
        const numbers = [9000, ...range(MAX_HELD_PACKETS + 5)];
        addNumbers(numbers);
        expect(output).toEqual(numbers);
    });
});
