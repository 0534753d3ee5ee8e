import { DEVICE_REQUESTS } from '../../../services/onvif/onvifRequests';
import { openOnvifSession } from '../../../services/onvif/openOnvifSession';
import { buildEnvelope, buildFault, buildTimeResponse } from '../../fixtures/onvif/responses';

const ENDPOINT = { host: '192.0.2.10', port: 80, useTls: false, path: '/onvif' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Opens a session on in-memory sockets. `respond(requestText)` resolves to the body of each response. */
function openSession(respond) {
    class TcpSocket {
        async connect() {}

        async write(bytes) {
            this.requestText = new TextDecoder().decode(bytes);
        }

        async read() {
            const body = await respond(this.requestText);
            return new TextEncoder().encode(`HTTP/1.1 200 OK\r\nContent-Length: ${body.length}\r\n\r\n${body}`);
        }

        close() {}
    }
    const platform = { native: { TcpSocket }, getRandomBytes: (count) => new Uint8Array(count) };
    return openOnvifSession(platform, { deviceEndpoint: ENDPOINT, username: 'admin', password: 'secret' });
}

test("advances the camera's time on the monotonic clock", async () => {
    const respond = jest.fn((request) => {
        if (request.includes('GetSystemDateAndTime')) {
            return buildTimeResponse(Date.UTC(2000, 0, 1));
        }
        return request.includes('UsernameToken') ? buildEnvelope('') : buildFault('ter:NotAuthorized');
    });
    const session = await openSession(respond);
    jest.advanceTimersByTime(90_000);
    jest.setSystemTime(Date.UTC(2040, 0, 1));

    await session.sendRequest(ENDPOINT, DEVICE_REQUESTS.getServices());

    expect(respond).toHaveBeenLastCalledWith(expect.stringContaining('>2000-01-01T00:01:30Z<'));
});

test('stops sending a login that only ever gets unrecognized faults', async () => {
    const respond = jest.fn(() => buildFault('vendor:Error17'));
    const session = await openSession(respond);
    const sendRequest = () => session.sendRequest(ENDPOINT, DEVICE_REQUESTS.getServices());

    await expect(sendRequest()).rejects.toMatchObject({ status: 'requestFailed' });
    await expect(sendRequest()).rejects.toMatchObject({ status: 'loginRefused' });
});

test('times out when the camera never responds', async () => {
    const outcome = openSession(() => new Promise(() => {})).catch((error) => error);

    await jest.runAllTimersAsync();

    expect(await outcome).toMatchObject({ status: 'unreachable' });
});
