import { useIsFocused } from 'expo-router';
import sortBy from 'lodash/sortBy';

import { findLockedTileIds } from '../../premium/utils/gate';
import EmptyCells from '../editing/components/EmptyCells';
import { useDragStore } from '../editing/dragStore';
import useReduceMotion from '../hooks/useReduceMotion';
import useUsage from '../hooks/useUsage';
import TileHost from './TileHost';

/** Keeps the order that the views had when `drag` started, because reordering a view cancels the touch on it. */
function orderPlacements({ placements }, drag) {
    if (!drag) {
        return placements;
    }
    const indexById = new Map(drag.geometry.placements.map(({ tile }, index) => [tile.id, index]));
    return sortBy(placements, ({ tile }) => indexById.get(tile.id));
}

/** The tiles of each page for which `isPageMounted(page)` is true. `isOnScreen(placement)` tells which are in view. */
export default function TileLayer({ geometry, motion, isPageMounted, isOnScreen }) {
    const { layout, formFactor, viewport, pages, isEditing } = geometry;
    const isFocused = useIsFocused();
    const isMotionReduced = useReduceMotion();
    const drag = useDragStore((state) => state.drag);
    const lockedTileIds = findLockedTileIds(useUsage(layout));
    const mountedPlacements = orderPlacements(geometry, drag).filter(
        ({ tile, pageIndex }) => isPageMounted(pages[pageIndex]) || tile.id === drag?.tile.id,
    );

    return (
        <>
            {isEditing &&
                pages.filter(isPageMounted).map((page) => <EmptyCells key={page.id} geometry={geometry} page={page} />)}
            {mountedPlacements.map((placement) => (
                <TileHost
                    key={placement.tile.id}
                    {...placement}
                    formFactor={formFactor}
                    viewport={viewport}
                    motion={motion}
                    dragMode={placement.tile.id === drag?.tile.id ? drag.mode : null}
                    isEditing={isEditing}
                    isMotionReduced={isMotionReduced}
                    isVisible={isFocused && isOnScreen(placement)}
                    isOffPage={formFactor === 'tablet' && !isOnScreen(placement)}
                    isLocked={lockedTileIds.has(placement.tile.id)}
                />
            ))}
        </>
    );
}
