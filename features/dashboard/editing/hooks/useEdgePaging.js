import { useEffect, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { showPage, usePageStore } from '../../../../stores/pageStore';
import { updateDrag, useDragStore } from '../dragStore';

const EDGE_WIDTH = 44;
const PAGE_INTERVAL_MS = 800;

/** Returns -1 for an `x` at the left edge, 1 at the right edge, and otherwise 0. */
function getEdgeStep(x, viewportWidth) {
    'worklet';
    if (x < EDGE_WIDTH) {
        return -1;
    }
    return x > viewportWidth - EDGE_WIDTH ? 1 : 0;
}

/** Changes page while a tile is held at the left or right edge of the screen. */
export default function useEdgePaging({ pointer }, viewportWidth) {
    const isMoving = useDragStore(({ drag, isReleased }) => drag?.mode === 'move' && !isReleased);
    const [step, setStep] = useState(0);

    useAnimatedReaction(
        () => (isMoving ? getEdgeStep(pointer.get().x, viewportWidth) : 0),
        (nextStep, previousStep) => {
            if (nextStep !== previousStep) {
                scheduleOnRN(setStep, nextStep);
            }
        },
    );

    useEffect(() => {
        if (step === 0) {
            return undefined;
        }
        const timer = setInterval(() => {
            if (showPage(usePageStore.getState().pageIndex + step)) {
                updateDrag({ ...pointer.get(), scrollY: 0 });
            }
        }, PAGE_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [step, pointer]);
}
