import uniq from 'lodash/uniq';
import { useShallow } from 'zustand/react/shallow';

import { findDevice, useHomeStore } from '../../../stores/homeStore';
import { usePageStore } from '../../../stores/pageStore';
import { sortInReadingOrder } from '../layout/gridPlacement';

function listRoomNames(tiles) {
    const roomNames = sortInReadingOrder(tiles).map((tile) => findDevice(tile.accessoryIds[0])?.roomName);
    return roomNames.every(Boolean) ? uniq(roomNames) : [];
}

/** Returns the rooms of the current page of `layout`, or none if the page has a tile that belongs to no room. */
export default function usePageRoomNames(layout) {
    const page = usePageStore(({ pageIndex }) => layout.pages[pageIndex]);
    return useHomeStore(useShallow(() => listRoomNames(page?.tiles ?? [])));
}
