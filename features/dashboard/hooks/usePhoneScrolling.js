import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';

import { usePageStore } from '../../../stores/pageStore';
import { findPageAt, findPlacement, PAGE_BAR_HEIGHT, TILE_GAP } from '../layout/geometry';

/** Scrolls `scrollRef` for each showPage call, and keeps the same tiles in view when Edit mode starts or ends. */
export default function usePhoneScrolling(scrollRef, geometry, { pointer, scrollY }) {
    const scrollRequest = usePageStore((state) => state.scrollRequest);
    const previousGeometryRef = useRef(geometry);

    const scrollToRequest = useEffectEvent(({ pageIndex, tileId }) => {
        const target = findPlacement(geometry, tileId) ?? geometry.pages[pageIndex];
        if (target) {
            scrollRef.current.scrollTo({ y: target.top - (geometry.isEditing ? PAGE_BAR_HEIGHT : TILE_GAP) });
        }
    });

    useEffect(() => {
        if (scrollRequest) {
            scrollToRequest(scrollRequest);
        }
    }, [scrollRequest]);

    useLayoutEffect(() => {
        const previousGeometry = previousGeometryRef.current;
        previousGeometryRef.current = geometry;
        if (previousGeometry.isEditing === geometry.isEditing) {
            return;
        }
        // The page that was touched last stays still, so a long-pressed tile remains under the finger.
        const previousPage = findPageAt(previousGeometry, scrollY.get() + pointer.get().y);
        const page = geometry.pages.find(({ id }) => id === previousPage.id);
        if (page && (page.index > 0 || scrollY.get() > 0)) {
            scrollRef.current.scrollTo({ y: scrollY.get() + page.top - previousPage.top, animated: false });
        }
    }, [geometry, pointer, scrollRef, scrollY]);
}
