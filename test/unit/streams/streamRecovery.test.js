import { saveCameraPassword } from '../../../services/camera/cameraPasswords';
import { MAX_QUICK_RECONNECTS } from '../../../services/camera/retryPolicy';
import { advanceTime } from '../../support/advanceTime';
import { buildClip } from './support/inMemoryCamera';
import { CAMERA, createTestCameraStream, getStatus } from './support/testCameraStream';

const HOUR_MS = 60 * 60_000;

describe('network faults', () => {
    async function openWithConnectError(code) {
        const context = createTestCameraStream();
        context.network.connectError = code;
        return { ...context, stream: await context.openStream() };
    }

    test.each([
        ['never answers', { interceptRequest: () => null }],
        ['answers but sends no video', { isFrozen: true }],
    ])('a camera that %s is unreachable within 10 s', async (_name, options) => {
        const stream = await createTestCameraStream(options).openStream();
        await advanceTime(8000);
        expect(getStatus(stream)).toBe('connecting');
        await advanceTime(1500);
        expect(getStatus(stream)).toBe('unreachable');
    });

    test('video that never becomes decodable ends as unreachable', async () => {
        const stream = await createTestCameraStream({ stream: { clipBytes: buildClip(10, []) } }).openStream();
        await advanceTime(30_000);
        expect(getStatus(stream)).toBe('unreachable');
    });

    test('an unreachable camera is tried every 30 s', async () => {
        const { network } = await openWithConnectError('ERR_CONNECTION_FAILED');
        await advanceTime(89_000);
        expect(network.connections).toHaveLength(3);
    });

    test('a failed automatic retry does not change the state', async () => {
        const { stream } = await openWithConnectError('ERR_CONNECTION_FAILED');
        const state = stream.getState();
        await advanceTime(61_000);
        expect(stream.getState()).toBe(state);
    });

    test('a camera that returns goes live by itself', async () => {
        const { stream, network } = await openWithConnectError('ERR_CONNECTION_FAILED');
        network.connectError = null;
        await advanceTime(30_000);
        expect(getStatus(stream)).toBe('live');
    });

    test('a denied local network permission has its own status', async () => {
        expect(getStatus((await openWithConnectError('ERR_LOCAL_NETWORK_DENIED')).stream)).toBe('localNetworkDenied');
    });

    test('a camera that is out of connections is busy', async () => {
        expect(getStatus(await createTestCameraStream({ maxConnections: 0 }).openStream())).toBe('busy');
    });

    test('frozen video stalls and reconnects within 5 s, although audio continues', async () => {
        const { openStream, camera, network } = createTestCameraStream();
        const stream = await openStream();
        camera.freeze();
        await advanceTime(4900);
        expect([getStatus(stream), network.connections.length]).toEqual(['stalled', 2]);
    });

    test('a dropped connection is live again within a second', async () => {
        const { openStream, camera, network } = createTestCameraStream();
        const stream = await openStream();
        camera.dropConnections();
        await advanceTime(1000);
        expect([getStatus(stream), network.connections.length]).toEqual(['live', 2]);
    });

    test('a camera that keeps dropping waits for the slow retry', async () => {
        const { openStream, camera } = createTestCameraStream();
        const stream = await openStream();
        for (let count = 0; count <= MAX_QUICK_RECONNECTS; count += 1) {
            camera.dropConnections();
            await advanceTime(1000);
        }
        expect(getStatus(stream)).toBe('unreachable');
    });
});

describe('logins', () => {
    async function openWithPassword(password) {
        const context = createTestCameraStream({ stream: { username: 'admin', password: 'correct' } });
        const record = { ...CAMERA, username: 'admin' };
        record.passwordRef = await saveCameraPassword(context.secrets, record, password);
        return { ...context, record, stream: await context.openStream(record) };
    }

    const refuseEveryLogin = () => ({ statusCode: 401, headers: { 'WWW-Authenticate': 'Digest nonce="n"' } });

    test('a refused login is never sent again automatically', async () => {
        const { stream, countLogins } = await openWithPassword('wrong');
        await advanceTime(24 * HOUR_MS);
        expect([getStatus(stream), countLogins()]).toEqual(['loginRefused', 1]);
    });

    test('a refused login is not sent again when the demand returns', async () => {
        const { stream, countLogins } = await openWithPassword('wrong');
        stream.setDemand('idle');
        await advanceTime(HOUR_MS);
        stream.setDemand('play');
        await advanceTime(1000);
        expect(countLogins()).toBe(1);
    });

    test('a refused login is not sent again by a later handle', async () => {
        const { stream, openStream, record, countLogins } = await openWithPassword('wrong');
        stream.close();
        await advanceTime(1000);
        expect([getStatus(await openStream(record)), countLogins()]).toEqual(['loginRefused', 1]);
    });

    test('retry() sends a refused login again', async () => {
        const { stream, countLogins } = await openWithPassword('wrong');
        stream.retry();
        await advanceTime(10);
        expect(countLogins()).toBe(2);
    });

    test('saving a new password restarts a refused stream', async () => {
        const { stream, secrets, record } = await openWithPassword('wrong');
        await saveCameraPassword(secrets, record, 'correct');
        await advanceTime(10);
        expect(getStatus(stream)).toBe('live');
    });

    test('a login that worked on an earlier connection is tried hourly', async () => {
        const { stream, openStream, record, camera, network } = await openWithPassword('correct');
        stream.close();
        await advanceTime(1000);
        camera.updateSettings({ interceptRequest: refuseEveryLogin });
        network.connections = [];

        await openStream(record);
        await advanceTime(2.5 * HOUR_MS);

        expect(network.connections).toHaveLength(3);
    });

    test('a changed host needs a password and is not contacted', async () => {
        const { openStream, record, network } = await openWithPassword('correct');
        const stream = await openStream({ ...record, url: 'rtsp://127.0.0.2:8554/live' });
        expect(getStatus(stream)).toBe('passwordNeeded');
        expect(network.connections).toMatchObject([{ host: '127.0.0.1' }]);
    });

    test('a draft with a wrong password leaves the saved camera live', async () => {
        const { stream, openStream, record } = await openWithPassword('correct');
        const draftStream = await openStream({ ...record, password: 'wrong' });
        expect([getStatus(stream), getStatus(draftStream)]).toEqual(['live', 'loginRefused']);
    });
});

describe('certificates', () => {
    const TLS_CAMERA = { ...CAMERA, url: 'rtsps://127.0.0.1:7441/live?enableSrtp' };

    test('the first certificate is accepted and reported', async () => {
        const stream = await createTestCameraStream().openStream(TLS_CAMERA);
        expect(stream.getState()).toMatchObject({ status: 'live', certificateFingerprint: 'aa' });
    });

    test('nothing is written to a camera whose certificate differs from the pin', async () => {
        const { openStream, network } = createTestCameraStream();
        const stream = await openStream({ ...TLS_CAMERA, certificateFingerprint: 'bb' });
        stream.retry();
        await advanceTime(61_000);
        expect(stream.getState()).toMatchObject({ status: 'certificateChanged', certificateFingerprint: 'aa' });
        expect(network.writes).toEqual([]);
    });

    test('an untrusted fingerprint is reported with no other status', async () => {
        const { openStream, network } = createTestCameraStream();
        const stream = await openStream({ ...TLS_CAMERA, certificateFingerprint: 'bb' });
        network.connectError = 'ERR_CONNECTION_FAILED';
        await advanceTime(30_000);
        expect(stream.getState()).toMatchObject({ status: 'unreachable', certificateFingerprint: 'bb' });
    });
});
