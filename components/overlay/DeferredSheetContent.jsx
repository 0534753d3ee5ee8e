import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const CLOSED_INDEX = -1;

/**
 * Mounts `children` once the enclosing Sheet has started to slide in, so that they do not delay it. Use it for heavy
 * content low in a sheet, which is still off screen then. In a sheet that fits its content, reserve their height.
 */
export default function DeferredSheetContent({ children }) {
    const { animatedIndex } = useBottomSheet();
    const [hasSheetMoved, setHasSheetMoved] = useState(false);

    useAnimatedReaction(
        () => animatedIndex.get() > CLOSED_INDEX,
        (isShown, wasShown) => {
            if (isShown && !wasShown) {
                scheduleOnRN(setHasSheetMoved, true);
            }
        },
    );

    return hasSheetMoved ? children : null;
}
