import { RTP_HEADER_BYTES } from './rtpReader';

export const MAX_HELD_PACKETS = 64;
export const MAX_HOLD_MS = 100;

// A packet that is further behind means that the sender restarted its numbering (RFC 3550, appendix A.1).
const MAX_LATE_DISTANCE = 100;

/**
 * Restores the order of RTP datagrams, and drops duplicates and late arrivals. Only packets after a gap are held.
 * @returns {(packet: Uint8Array) => void}
 */
export function createReorderBuffer(onPacket) {
    const heldPackets = new Map();
    let nextNumber = null;
    let holdStartTime = 0;

    // The shifts make the 16-bit difference signed.
    const getDistance = (sequenceNumber) => ((sequenceNumber - nextNumber) << 16) >> 16;

    function releasePacket(sequenceNumber) {
        const packet = heldPackets.get(sequenceNumber);
        heldPackets.delete(sequenceNumber);
        nextNumber = (sequenceNumber + 1) & 0xffff;
        onPacket(packet);
    }

    return function addPacket(packet) {
        if (packet.length < RTP_HEADER_BYTES) {
            return;
        }
        const sequenceNumber = (packet[2] << 8) | packet[3];
        nextNumber ??= sequenceNumber;
        const distance = getDistance(sequenceNumber);
        if (distance < 0 && distance >= -MAX_LATE_DISTANCE) {
            return;
        }

        if (distance !== 0 && heldPackets.size === 0) {
            holdStartTime = performance.now();
        }
        heldPackets.set(sequenceNumber, packet);
        while (heldPackets.has(nextNumber)) {
            releasePacket(nextNumber);
        }
        if (heldPackets.size === 0) {
            return;
        }
        if (heldPackets.size > MAX_HELD_PACKETS || performance.now() - holdStartTime > MAX_HOLD_MS) {
            [...heldPackets.keys()].sort((a, b) => getDistance(a) - getDistance(b)).forEach(releasePacket);
        }
    };
}
