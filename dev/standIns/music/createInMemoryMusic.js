import mitt from 'mitt';

import { createOutputPickerView } from './createOutputPickerView';
import DrawnArtwork from './DrawnArtwork';
import { ITEMS, ITEMS_BY_SECTION, listTracks } from './musicCatalog';

/** Returns `native`, in the shape of modules/music, and the `controls` that change it from outside. */
export function createInMemoryMusic({ authorizationStatus, hasSubscription, hasQueue }) {
    const emitter = mitt();
    const commands = [];
    const account = { authorizationStatus, hasSubscription };
    let player = { tracks: hasQueue ? listTracks(ITEMS[0]) : [], index: 0, isPlaying: hasQueue };
    let failure = null;

    function updatePlayer(patch) {
        player = { ...player, ...patch };
        emitter.emit('onPlaybackChange');
    }

    const createQueue = (itemId) => ({
        tracks: listTracks(ITEMS.find(({ id }) => id === itemId)),
        index: 0,
        isPlaying: true,
    });

    async function runCommand(command, patch) {
        commands.push(command);
        if (failure === 'refuse' || !account.hasSubscription) {
            throw new Error(`The music player refused the command "${command}"`);
        }
        updatePlayer(patch);
    }

    async function answerRequest(value) {
        if (failure === 'offline' || account.authorizationStatus !== 'authorized') {
            throw new Error('The Apple Music request failed');
        }
        return value;
    }

    const native = {
        ArtworkView: DrawnArtwork,
        OutputPickerView: createOutputPickerView(() => commands.push('openOutputPicker')),
        addListener(eventName, listener) {
            emitter.on(eventName, listener);
            return { remove: () => emitter.off(eventName, listener) };
        },
        getAuthorizationStatus: () => account.authorizationStatus,
        async requestAuthorization() {
            if (account.authorizationStatus === 'notDetermined') {
                account.authorizationStatus = 'authorized';
            }
            return account.authorizationStatus === 'authorized';
        },
        hasSubscription: () => answerRequest(account.hasSubscription),
        getPlayback: async () => ({ isPlaying: player.isPlaying, track: player.tracks[player.index] ?? null }),
        listItems: (section) => answerRequest(ITEMS_BY_SECTION[section]),
        playItem: async (itemId) => runCommand(`playItem ${itemId}`, createQueue(itemId)),
        play: () => runCommand('play', { isPlaying: true }),
        pause: () => runCommand('pause', { isPlaying: false }),
        skipToNext: () => runCommand('skipToNext', { index: (player.index + 1) % player.tracks.length }),
        skipToPrevious: () => runCommand('skipToPrevious', { index: Math.max(0, player.index - 1) }),
    };

    const controls = {
        listCommands: () => commands,
        playElsewhere: (itemId) => updatePlayer(createQueue(itemId)),
        pauseElsewhere: () => updatePlayer({ isPlaying: false }),
        /** `nextFailure` is 'refuse', 'offline' or null. */
        setFailure(nextFailure) {
            failure = nextFailure;
        },
        setSubscription(isSubscribed) {
            account.hasSubscription = isSubscribed;
            emitter.emit('onSubscriptionChange');
        },
    };

    return { native, controls };
}
