const MIN_VISIBLE_FRACTION = 0.5;

/** Returns 'cover', or 'contain' where covering `box` would crop more than half of a picture of `pictureSize`. */
export function choosePictureFit(pictureSize, box) {
    if (!pictureSize) {
        return 'cover';
    }
    const relativeAspectRatio = pictureSize.width / pictureSize.height / (box.width / box.height);
    return Math.min(relativeAspectRatio, 1 / relativeAspectRatio) < MIN_VISIBLE_FRACTION ? 'contain' : 'cover';
}
