import { Easing } from 'react-native-reanimated';

const DURATION_MS = 220;
const FRAME_MS = 16;
const easeOut = Easing.out(Easing.exp);

export const SLIDE_ANIMATION = { duration: DURATION_MS, easing: easeOut };

/** SLIDE_ANIMATION without its first frame, in which an opening sheet would still be off screen. */
export const OPENING_ANIMATION = {
    duration: DURATION_MS - FRAME_MS,
    easing: (progress) => {
        'worklet';
        return easeOut((FRAME_MS + progress * (DURATION_MS - FRAME_MS)) / DURATION_MS);
    },
};
