import isEqual from 'lodash/isEqual';
import { create } from 'zustand';

import { showPage, usePageStore } from '../../../stores/pageStore';
import { showToast } from '../../../stores/toastStore';
import { playLightHaptic, playMediumHaptic } from '../../../utils/haptics';
import { getText } from '../../../utils/i18n';
import { dropCorner, dropTile } from '../layout/dropTargets';
import { computeGeometry, findPlacementAt } from '../layout/geometry';
import { enterEditMode } from './editActions';
import { applyEdit, getDraft, useEditStore } from './editStore';

const NOT_DRAGGING = { drag: null, previewLayout: null, isBlocked: false, isReleased: false };

/**
 * The move or resize in progress. `previewLayout` is the draft as a drop would leave it, and `isBlocked` is true where
 * there is no room. A moved tile `isReleased` while it travels from the finger to its cell.
 *
 * Below, a `touch` is `{ x, y, scrollY }`: the finger in viewport coordinates, and the scroll offset of a phone.
 */
export const useDragStore = create(() => NOT_DRAGGING);

let isLongPressHeld = false;

// A second finger can press Undo, Cancel or Done during a drag, and a gesture whose view unmounts reports no end.
useEditStore.subscribe(({ draft }) => {
    if (!draft || !useDragStore.getState().isReleased) {
        clearDrag();
    }
});

/** Starts a drag of `placement`. `mode` is 'move' or 'resize'. */
export function startDrag({ mode, placement, formFactor, viewport }, startTouch) {
    if (!getDraft()) {
        return;
    }
    const geometry = computeGeometry({ layout: getDraft(), formFactor, viewport, isEditing: true });
    const { tile, pageIndex, width, height } = placement;
    const frame = { left: placement.left % viewport.width, top: placement.top - startTouch.scrollY, width, height };
    useDragStore.setState({ ...NOT_DRAGGING, drag: { mode, tile, pageIndex, frame, geometry, startTouch } });
    playMediumHaptic();
}

/** Enters Edit mode, and drags the tile under the finger if the finger is still down by then. */
export async function handleLongPress(geometry, touch) {
    const { layout, formFactor, viewport } = geometry;
    const scrollX = formFactor === 'phone' ? 0 : usePageStore.getState().pageIndex * viewport.width;
    const placement = findPlacementAt(geometry, { x: touch.x + scrollX, y: touch.y + touch.scrollY });
    isLongPressHeld = true;
    if ((await enterEditMode(layout)) && isLongPressHeld && placement && getDraft() === layout) {
        startDrag({ mode: 'move', placement, formFactor, viewport }, touch);
    }
}

function computeDrop({ mode, tile, frame, geometry, startTouch }, touch) {
    const offsetX = touch.x - startTouch.x;
    const offsetY = touch.y - startTouch.y;
    if (offsetX === 0 && offsetY === 0) {
        return geometry.layout;
    }
    if (mode === 'resize') {
        const height = frame.height + offsetY + touch.scrollY - startTouch.scrollY;
        return dropCorner(geometry, tile.id, { width: frame.width + offsetX, height });
    }
    return dropTile(geometry, tile.id, {
        corner: { x: frame.left + offsetX, y: frame.top + offsetY + touch.scrollY },
        point: { x: touch.x, y: touch.y + touch.scrollY },
        pageIndex: usePageStore.getState().pageIndex,
    });
}

export function updateDrag(touch) {
    const { drag, previewLayout, isBlocked, isReleased } = useDragStore.getState();
    if (!drag || isReleased) {
        return;
    }
    const nextLayout = computeDrop(drag, touch);
    if (nextLayout ? !isEqual(nextLayout, previewLayout) : !isBlocked) {
        useDragStore.setState({ previewLayout: nextLayout, isBlocked: !nextLayout });
    }
}

export function clearDrag() {
    useDragStore.setState(NOT_DRAGGING);
}

/** Applies the drop at `touch`. The tile returns to its cell if there is no room or the gesture was interrupted. */
export function endDrag(touch, isCompleted) {
    isLongPressHeld = false;
    const { drag, isReleased } = useDragStore.getState();
    if (!drag || isReleased) {
        return;
    }
    useDragStore.setState(drag.mode === 'move' ? { ...NOT_DRAGGING, drag, isReleased: true } : NOT_DRAGGING);
    const nextLayout = isCompleted ? computeDrop(drag, touch) : null;
    if (nextLayout) {
        applyEdit(nextLayout);
        playLightHaptic();
    } else if (isCompleted) {
        showToast(getText('editMode.noRoom'));
    }
    if (!nextLayout && drag.geometry.formFactor === 'tablet') {
        showPage(drag.pageIndex);
    }
}
