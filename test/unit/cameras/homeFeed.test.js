import { SNAPSHOT_INTERVAL_MS } from '../../../features/cameras/services/createHomeCameraSession';
import { openHomeFeed } from '../../../features/cameras/services/openFeed';
import { RETRY_DELAY_MS } from '../../../services/camera/retryPolicy';

let home;

async function openFeed(demand, audioMode = 'muted') {
    const feed = openHomeFeed(home, 'garden');
    feed.applyOptions({ demand, audioMode });
    await jest.advanceTimersByTimeAsync(0);
    return feed;
}

beforeEach(() => {
    jest.useFakeTimers();
    home = {
        takeSnapshot: jest.fn(async () => Date.now()),
        startStream: jest.fn(async () => {}),
        stopStream: jest.fn(async () => {}),
        setStreamAudio: jest.fn(async () => {}),
        onStreamStopped: () => () => {},
    };
});

test('snapshots are refreshed until the feed closes', async () => {
    const feed = await openFeed('snapshot');
    await jest.advanceTimersByTimeAsync(2 * SNAPSHOT_INTERVAL_MS);
    feed.close();
    await jest.advanceTimersByTimeAsync(5 * SNAPSHOT_INTERVAL_MS);
    expect(home.takeSnapshot).toHaveBeenCalledTimes(3);
});

test('two feeds of one camera share a stream', async () => {
    await openFeed('play');
    await openFeed('play');
    expect(home.startStream).toHaveBeenCalledTimes(1);
});

test('a failed start is retried', async () => {
    home.startStream.mockRejectedValueOnce(new Error('Timed out'));
    const feed = await openFeed('play');
    expect(feed.getState().status).toBe('unreachable');
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect(feed.getState().status).toBe('live');
});

test('closing the talking feed mutes a stream that a tile still plays', async () => {
    await openFeed('play');
    (await openFeed('play', 'talk')).close();
    expect(home.setStreamAudio).toHaveBeenLastCalledWith('garden', 'muted');
});

test('the stream is stopped if the microphone cannot be closed', async () => {
    await openFeed('play');
    const talkingFeed = await openFeed('play', 'talk');
    home.setStreamAudio.mockRejectedValueOnce(new Error('Timed out'));
    talkingFeed.close();
    await jest.advanceTimersByTimeAsync(0);
    expect(home.stopStream).toHaveBeenCalledTimes(1);
});
