import { createInMemoryMusic } from '../../../dev/standIns/music/createInMemoryMusic';
import { createMusic, MUSIC_SECTIONS } from '../../../services/music/createMusic';
import { loadBinding } from '../../support/swiftBridge';
import { readSwiftDefinition } from '../../support/swiftDefinition';

test('Swift and JavaScript name the same sections', () => {
    expect(readSwiftDefinition('music').enums.MusicSection).toEqual(MUSIC_SECTIONS);
});

describe.each([
    ['the native binding', (standIn) => loadBinding('music', standIn)],
    ['the stand-in', (inMemoryMusic) => inMemoryMusic],
])('Music over %s', (_, createNative) => {
    function createService(options) {
        const { native, controls } = createInMemoryMusic({
            authorizationStatus: 'authorized',
            hasSubscription: true,
            hasQueue: true,
            ...options,
        });
        return { music: createMusic(createNative(native)), controls };
    }

    test.each([
        ['notRequested', { authorizationStatus: 'notDetermined' }],
        ['denied', { authorizationStatus: 'denied' }],
        ['noSubscription', { hasSubscription: false }],
        ['ready', {}],
    ])('reports the status %s', async (status, options) => {
        expect(await createService(options).music.getStatus()).toBe(status);
    });

    test('is ready once access is granted', async () => {
        const { music } = createService({ authorizationStatus: 'notDetermined' });
        await music.requestAccess();
        expect(await music.getStatus()).toBe('ready');
    });

    test('lists an item that is recommended twice once', async () => {
        const items = await createService().music.listItems('recommendations');
        expect(items.filter(({ id }) => id === items[0].id)).toHaveLength(1);
    });

    test.each(['play', 'pause', 'skipToNext', 'skipToPrevious'])('sends %s to the player', async (command) => {
        const { music, controls } = createService();
        await music[command]();
        expect(controls.listCommands()).toEqual([command]);
    });

    test('plays an item', async () => {
        const { music } = createService({ hasQueue: false });
        await music.playItem('bedtime');
        expect(await music.getPlayback()).toMatchObject({ isPlaying: true, track: { subtitle: 'Bedtime' } });
    });

    test('reports playback changes until the listener unsubscribes', () => {
        const { music, controls } = createService();
        const listener = jest.fn();
        const unsubscribe = music.onPlaybackChange(listener);
        controls.pauseElsewhere();
        unsubscribe();
        controls.playElsewhere('bedtime');
        expect(listener).toHaveBeenCalledTimes(1);
    });

    test('reports the end of the subscription', () => {
        const { music, controls } = createService();
        const listener = jest.fn();
        music.onSubscriptionChange(listener);
        controls.setSubscription(false);
        expect(listener).toHaveBeenCalledTimes(1);
    });
});
