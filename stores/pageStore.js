import { create } from 'zustand';

/** The dashboard's current page. `scrollRequest` is a new `{ pageIndex, tileId }` for each call of showPage. */
export const usePageStore = create(() => ({ pageIndex: 0, pageCount: 0, scrollRequest: null }));

/**
 * Shows the page at the zero-based `pageIndex`, and returns false if there is none.
 * A phone scrolls to the top of that page, or to the tile `tileId` on it.
 */
export function showPage(pageIndex, tileId = null) {
    if (!Number.isInteger(pageIndex) || pageIndex < 0 || pageIndex >= usePageStore.getState().pageCount) {
        return false;
    }
    usePageStore.setState({ pageIndex, scrollRequest: { pageIndex, tileId } });
    return true;
}

/** Records the page that a phone was scrolled to, without requesting a scroll. */
export function setPageIndex(pageIndex) {
    usePageStore.setState({ pageIndex });
}

export function setPageCount(pageCount) {
    usePageStore.setState(({ pageIndex }) => ({ pageCount, pageIndex: Math.min(pageIndex, pageCount - 1) }));
}
