const CAMERA_PORT_OFFSET = 10000;
const MAX_PORT = 65535;

export const DEMO_CAMERA_HOST = '127.0.0.1';

export const DEMO_STREAMS = [
    { name: 'Porch', path: '/porch', clipName: 'porch.h264', username: 'admin', password: 'porch-demo' },
    { name: 'Drive', path: '/drive', clipName: 'drive.h264', username: '', password: '' },
];

/** The port follows from the page's, so that the URLs a page has stored stay valid when its server restarts. */
export function getDemoCameraPort(pagePort) {
    const port = Number(pagePort || 80);
    return port + CAMERA_PORT_OFFSET <= MAX_PORT ? port + CAMERA_PORT_OFFSET : port - CAMERA_PORT_OFFSET;
}

/** Lists the stand-in cameras that run beside the page on `pagePort`, as `{name, url, username, password}`. */
export function listDemoCameras(pagePort) {
    const origin = `rtsp://${DEMO_CAMERA_HOST}:${getDemoCameraPort(pagePort)}`;
    return DEMO_STREAMS.map(({ name, path, username, password }) => ({ name, url: origin + path, username, password }));
}
