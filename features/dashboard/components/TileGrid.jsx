import { useEffect, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import DragLayer from '../editing/components/DragLayer';
import { clearDrag, useDragStore } from '../editing/dragStore';
import { computeGeometry } from '../layout/geometry';
import PagedGrid from './PagedGrid';
import ScrollingGrid from './ScrollingGrid';

/** Shows `layout` in `viewport`, or during a drag the layout that a drop would produce. */
export default function TileGrid({ layout, formFactor, viewport, isEditing }) {
    const drag = useDragStore((state) => state.drag);
    const previewLayout = useDragStore((state) => state.previewLayout);
    const pointer = useSharedValue({ x: 0, y: 0 });
    const scrollY = useSharedValue(0);
    const swipeGestureRef = useRef();
    const motion = { pointer, scrollY, swipeGestureRef, viewportTop: viewport.top };
    const Grid = formFactor === 'phone' ? ScrollingGrid : PagedGrid;

    useEffect(() => clearDrag, []);

    const minRowCounts = previewLayout ? drag.geometry.pages.map((page) => page.rowCount) : undefined;
    const geometry = computeGeometry({
        layout: previewLayout ?? layout,
        formFactor,
        viewport,
        isEditing,
        minRowCounts,
    });

    return (
        <>
            <Grid geometry={geometry} motion={motion} />
            {drag && <DragLayer drag={drag} geometry={geometry} motion={motion} />}
        </>
    );
}
