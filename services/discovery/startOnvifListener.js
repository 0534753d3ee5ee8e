import { utf8ToBytes } from '@noble/hashes/utils.js';

import { decodeUtf8 } from '../../utils/encoding';
import { OnvifError } from '../onvif/OnvifError';
import { DISCOVERY_PORT, formatProbe, MULTICAST_ADDRESS, PROBE_TYPES, readProbeMatches } from '../onvif/wsDiscovery';

/** WS-Discovery lets a device delay its answer by up to 500 ms. */
const RESPONSE_TIMEOUT_MS = 1000;
/** UDP is lossy, and Wi-Fi does not retransmit multicast. */
const PROBE_REPEAT_DELAY_MS = 400;

/** Anything on the network can send a datagram, so one that is not SOAP is no failure of the search. */
function readDevices({ data, host }) {
    try {
        return readProbeMatches(decodeUtf8(data), host);
    } catch (error) {
        if (error instanceof OnvifError) {
            return [];
        }
        throw error;
    }
}

function waitForTimeout(timeoutMs, signal) {
    return new Promise((resolve) => {
        const timer = setTimeout(resolve, signal.aborted ? 0 : timeoutMs);
        signal.addEventListener('abort', () => {
            clearTimeout(timer);
            resolve();
        });
    });
}

/**
 * Binds the UDP `socket` and multicasts a WS-Discovery probe. `probeHost(host)` also probes one host by unicast.
 * `receiveDevices(onDevice)` passes on each `readProbeMatches` result, and resolves when the socket closes.
 * `closeAfterResponses()` closes it once the latest probe has timed out.
 */
export async function startOnvifListener(socket, { getRandomBytes, signal }) {
    const probes = PROBE_TYPES.map((type) => utf8ToBytes(formatProbe(type, getRandomBytes)));
    const probedHosts = [];
    let lastProbeTime = 0;

    function sendProbes(host) {
        lastProbeTime = performance.now();
        // Without Apple's multicast entitlement the multicast fails, and the unicast probes find the cameras.
        return Promise.allSettled(probes.map((probe) => socket.send(probe, host, DISCOVERY_PORT)));
    }

    function probeHost(host) {
        probedHosts.push(host);
        return sendProbes(host);
    }

    async function receiveDevices(onDevice) {
        for (let datagrams = await socket.receive(); datagrams; datagrams = await socket.receive()) {
            datagrams.flatMap(readDevices).forEach((device) => onDevice(device));
        }
    }

    async function repeatProbes() {
        await waitForTimeout(PROBE_REPEAT_DELAY_MS, signal);
        if (!signal.aborted) {
            probedHosts.forEach(sendProbes);
        }
    }

    await socket.bind(0);
    await probeHost(MULTICAST_ADDRESS);
    const repetition = repeatProbes();

    async function closeAfterResponses() {
        await repetition;
        await waitForTimeout(Math.max(0, lastProbeTime + RESPONSE_TIMEOUT_MS - performance.now()), signal);
        socket.close();
    }

    return { probeHost, receiveDevices, closeAfterResponses };
}
