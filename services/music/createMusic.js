import uniqBy from 'lodash/uniqBy';
import pTimeout from 'p-timeout';

export const MUSIC_SECTIONS = ['playlists', 'recent', 'recommendations'];
const REQUEST_TIMEOUT_MS = 20_000;

const limitTime = (promise) => pTimeout(promise, { milliseconds: REQUEST_TIMEOUT_MS });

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
            return (await limitTime(native.hasSubscription())) ? 'ready' : 'noSubscription';
        },

        requestAccess: () => native.requestAuthorization(),

        /** Resolves to `{ isPlaying, track }`. `track` is null while the queue is empty. */
        getPlayback: () => limitTime(native.getPlayback()),

        /** Resolves to the distinct items of `section`, which is one of MUSIC_SECTIONS. */
        listItems: async (section) => uniqBy(await limitTime(native.listItems(section)), 'id'),

        playItem: (itemId) => limitTime(native.playItem(itemId)),
        play: () => limitTime(native.play()),
        pause: () => limitTime(native.pause()),
        skipToNext: () => limitTime(native.skipToNext()),
        skipToPrevious: () => limitTime(native.skipToPrevious()),

        onPlaybackChange: (listener) => subscribeToEvent('onPlaybackChange', listener),
        onSubscriptionChange: (listener) => subscribeToEvent('onSubscriptionChange', listener),
    };
}
