const MAX_ZOOM = 4;
export const UNZOOMED = { scale: 1, x: 0, y: 0 };

function clampOffset(offset, pictureLength, viewLength) {
    'worklet';
    const limit = Math.max(0, (pictureLength - viewLength) / 2);
    return Math.min(limit, Math.max(-limit, offset));
}

// `transform` is `{ scale, x, y }`, with the offset in points from the centre of the view.
// `view` is `{ width, height, aspectRatio }`, where `aspectRatio` is that of the picture fitted inside it.

/** Moves the picture by `change`, but never an edge of it into the view. */
export function panPicture({ scale, x, y }, change, view) {
    'worklet';
    const pictureWidth = Math.min(view.width, view.height * view.aspectRatio) * scale;
    return {
        scale,
        x: clampOffset(x + change.x, pictureWidth, view.width),
        y: clampOffset(y + change.y, pictureWidth / view.aspectRatio, view.height),
    };
}

/** Zooms to `requestedScale` (limited to 1–4), keeping the part of the picture under `focalPoint` in place. */
export function zoomPicture(transform, requestedScale, focalPoint, view) {
    'worklet';
    const scale = Math.min(MAX_ZOOM, Math.max(1, requestedScale));
    const growth = scale / transform.scale - 1;
    const change = {
        x: (transform.x + view.width / 2 - focalPoint.x) * growth,
        y: (transform.y + view.height / 2 - focalPoint.y) * growth,
    };
    return panPicture({ ...transform, scale }, change, view);
}
