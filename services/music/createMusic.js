import uniqBy from 'lodash/uniqBy';
import pTimeout from 'p-timeout';

export const MUSIC_SECTIONS = ['playlists', 'recent', 'recommendations'];
const REQUEST_TIMEOUT_MS = 20_000;

const withTimeout = (promise) => pTimeout(promise, { milliseconds: REQUEST_TIMEOUT_MS });

/**
 * The Music interface over `native`, which is modules/music. An item or a track is
 * `{ id, title, subtitle, artworkId }`, and `artworkId` (null without artwork) is the prop of ArtworkView.
 * A command rejects when the player refuses it.
 */
export function createMusic(native) {
    function subscribeToEvent(eventName, listener) {
        const subscription = native.addListener(eventName, listener);
        return () => subscription.remove();
    }

    return {
        ArtworkView: native.ArtworkView,
        OutputPickerView: native.OutputPickerView,

        /** Resolves to 'notRequested', 'denied', 'noSubscription' or 'ready', without a prompt. */
        async getStatus() {
            const authorizationStatus = native.getAuthorizationStatus();
            if (authorizationStatus !== 'authorized') {
                return authorizationStatus === 'notDetermined' ? 'notRequested' : 'denied';
            }
            return (await withTimeout(native.hasSubscription())) ? 'ready' : 'noSubscription';
        },

        requestAccess: () => native.requestAuthorization(),

        /** Resolves to `{ isPlaying, track }`. `track` is null while the queue is empty. */
        getPlayback: () => withTimeout(native.getPlayback()),

        /** Resolves to the distinct items of `section`, which is one of MUSIC_SECTIONS. */
        listItems: async (section) => uniqBy(await withTimeout(native.listItems(section)), 'id'),

        playItem: (itemId) => withTimeout(native.playItem(itemId)),
        play: () => withTimeout(native.play()),
        pause: () => withTimeout(native.pause()),
        skipToNext: () => withTimeout(native.skipToNext()),
        skipToPrevious: () => withTimeout(native.skipToPrevious()),

        onPlaybackChange: (listener) => subscribeToEvent('onPlaybackChange', listener),
        onSubscriptionChange: (listener) => subscribeToEvent('onSubscriptionChange', listener),
    };
}
