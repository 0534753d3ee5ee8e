import { base64 } from '@scure/base';

/** A photo library that holds the videos saved since the page loaded. */
export function createPhotoLibraryStandIn({ query }) {
    const videos = [];
    let isAllowed = query.get('photos') !== 'denied';

    function setAllowed(nextIsAllowed) {
        isAllowed = nextIsAllowed;
    }

    return {
        requestAccess: async () => isAllowed,

        async saveVideo(uri) {
            if (!isAllowed) {
                throw new Error('Photo library access is denied');
            }
            videos.push(await (await fetch(uri)).blob());
        },

        controls: {
            setAllowed,
            getVideoCount: () => videos.length,
            readLastVideoAsBase64: async () => base64.encode(new Uint8Array(await videos.at(-1).arrayBuffer())),
        },
        debugActions: [
            {
                label: 'Play the last saved video',
                run: () => videos.length > 0 && open(URL.createObjectURL(videos.at(-1))),
            },
            { label: 'Deny Photos access', run: () => setAllowed(false) },
            { label: 'Allow Photos access', run: () => setAllowed(true) },
        ],
    };
}
