import mean from 'lodash/mean';

const MIN_LUMA_CHANGE = 16;
const MIN_CHANGED_FRACTION = 0.03;

/** Returns whether something moved between two luma frames of equal size. */
export function detectMotion(previousFrame, frame) {
    // Scaling the brighter frame down to the darker one cancels a change of exposure without amplifying noise.
    const previousMean = Math.max(1, mean(previousFrame));
    const currentMean = Math.max(1, mean(frame));
    const previousGain = Math.min(1, currentMean / previousMean);
    const currentGain = Math.min(1, previousMean / currentMean);

    const changedPixels = frame.filter(
        (luma, index) => Math.abs(luma * currentGain - previousFrame[index] * previousGain) >= MIN_LUMA_CHANGE,
    );
    return changedPixels.length / frame.length >= MIN_CHANGED_FRACTION;
}
