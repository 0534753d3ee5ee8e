import { describeStream } from '../rtsp/describeStream';

export const RTSP_PORTS = [554, 8554, 88];

/** The main stream of common brands, most common first. */
const STREAM_PATHS = [
    '/Streaming/Channels/101', // Hikvision, Annke
    '/cam/realmonitor?channel=1&subtype=0', // Dahua, Amcrest, Imou
    '/h264Preview_01_main', // Reolink
    '/Preview_01_main',
    '/h265Preview_01_main',
    '/stream1', // Tapo
    '/axis-media/media.amp', // Axis
    '/videoMain', // Foscam
    '/live0', // Eufy
    '/live', // Wyze
    '/media/video1', // Uniview
    '/unicast/c1/s0/live',
    '/profile2/media.smp', // Hanwha
    '/live.sdp', // Vivotek
    '/live1s1.sdp',
    '/11', // Instar
    '/livestream/11',
    '/av_stream/ch0', // Sonoff
    '/',
];

export const listDefaultUrls = (host, port) => STREAM_PATHS.map((path) => `rtsp://${host}:${port}${path}`);

/**
 * Sends DESCRIBE to each of `urls` in turn until one has playable video, within `timeoutMs` in total. A stream in
 * an unsupported codec is the last resort, so that testing it names the codec.
 * @returns {Promise<{status: 'ok'|'loginRefused'|'busy'|'notFound'|'unreachable', url?: string, banner: string}>}
 *     `banner` is the server's name and login realm.
 */
export async function findVideoStream(platform, { urls, username, password, timeoutMs, signal }) {
    const deadline = performance.now() + timeoutMs;
    let result = { status: 'unreachable', banner: '' };

    for (const url of urls) {
        const remainingMs = deadline - performance.now();
        if (remainingMs <= 0 || signal?.aborted) {
            break;
        }
        const reply = await describeStream(platform, { url, username, password, signal, timeoutMs: remainingMs });
        // Some cameras close the connection on an unknown path.
        if (!reply.isRtspServer) {
            continue;
        }

        const banner = `${reply.server ?? ''} ${reply.realm ?? ''}`;
        if (reply.status === 'ok') {
            return { status: 'ok', url, banner };
        }
        if (reply.status === 'passwordNeeded') {
            return { status: 'loginRefused', banner };
        }
        if (reply.status === 'loginRefused' || reply.status === 'busy') {
            return { status: reply.status, banner };
        }
        // A failure after a challenge may be a refused login too, and a few of those cause a lockout.
        if (reply.status === 'unreachable' && reply.realm !== null) {
            break;
        }

        if (result.status === 'ok') {
            continue;
        }
        result = reply.unsupportedCodec ? { status: 'ok', url, banner } : { status: 'notFound', banner };
    }
    return result;
}
