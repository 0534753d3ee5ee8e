import pLimit from 'p-limit';

import { LOCAL_NETWORK_DENIED } from '../../constants/network';
import { withSocket } from '../withSocket';
import { findVideoStream, listDefaultUrls, RTSP_PORTS } from './streamCandidates';

/** A /24 takes one round. Each host has one socket open at a time. */
const MAX_CONCURRENT_HOSTS = 256;
/** Covers one retransmission of the ARP request or the SYN, which a Wi-Fi camera in power saving may need. */
const CONNECT_TIMEOUT_MS = 1500;
const PATH_PROBE_TIMEOUT_MS = 2200;
const BRANDS = ['Amcrest', 'Axis', 'Dahua', 'Foscam', 'Hikvision', 'Instar', 'Reolink', 'TP-Link', 'Vivotek', 'Wyze'];

/** Resolves to 'open', 'closed' (the host refused) or 'silent'. Rejects when local network access is denied. */
async function checkPort(native, { host, port, signal }) {
    try {
        await withSocket(new native.TcpSocket(), signal, (socket) =>
            socket.connect({ host, port, useTls: false, timeoutMs: CONNECT_TIMEOUT_MS }),
        );
        return 'open';
    } catch (error) {
        if (error.code === LOCAL_NETWORK_DENIED) {
            throw error;
        }
        return error.code === 'ERR_CONNECTION_FAILED' ? 'closed' : 'silent';
    }
}

/** Tries the usual paths without a login. Resolves to `{host, rtspPort, needsLogin, brand}`, or null for no camera. */
async function probeRtspPort(platform, { host, port, signal }) {
    const urls = listDefaultUrls(host, port);
    const { status, banner } = await findVideoStream(platform, { urls, timeoutMs: PATH_PROBE_TIMEOUT_MS, signal });
    if (status === 'notFound' || status === 'unreachable') {
        return null;
    }
    const brand = BRANDS.find((name) => banner.toLowerCase().includes(name.toLowerCase()));
    return { host, rtspPort: port, needsLogin: status === 'loginRefused', brand };
}

async function sweepHost(platform, host, { onHostFound, onCameraFound, signal }) {
    for (const port of RTSP_PORTS) {
        if (signal.aborted) {
            return;
        }
        const portState = await checkPort(platform.native, { host, port, signal });
        // Most addresses have no host, and each further port would cost another timeout.
        if (portState === 'silent') {
            return;
        }
        if (port === RTSP_PORTS[0]) {
            onHostFound(host);
        }
        const camera = portState === 'open' ? await probeRtspPort(platform, { host, port, signal }) : null;
        if (camera) {
            onCameraFound(camera);
            return;
        }
    }
}

export function estimateSweepDuration(hostCount) {
    return Math.max(1, Math.ceil(hostCount / MAX_CONCURRENT_HOSTS)) * CONNECT_TIMEOUT_MS;
}

/**
 * Looks for an RTSP camera on the usual ports of each of `hosts`.
 * @param {{onHostFound: Function, onCameraFound: Function, signal: AbortSignal}} options `onHostFound(host)` is called
 *     for every host that answers at all, and `onCameraFound` with each result of `probeRtspPort`.
 */
export async function sweepHosts(platform, hosts, options) {
    if (options.signal.aborted) {
        return;
    }
    const limit = pLimit(MAX_CONCURRENT_HOSTS);
    // A signal for each host keeps hundreds of listeners off the caller's.
    const controllers = hosts.map(() => new AbortController());
    const abortHosts = () => controllers.forEach((controller) => controller.abort());
    options.signal.addEventListener('abort', abortHosts);
    await Promise.all(
        controllers.map(({ signal }, index) => limit(() => sweepHost(platform, hosts[index], { ...options, signal }))),
    );
}
