import { createContext, useContext } from 'react';

/** Apart from TileContext, so that a change of page renders only the tiles that depend on being visible. */
export const TileVisibilityContext = createContext(true);

/** Returns whether the tile being rendered is in view, on the screen that has the focus. */
export default function useIsTileVisible() {
    return useContext(TileVisibilityContext);
}
