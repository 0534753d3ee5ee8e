import { createContext, useContext } from 'react';

/** Apart from TileContext, so that entering Edit mode does not render the contents of every tile. */
export const TileEditingContext = createContext(false);

/** Returns whether the caller is inside a tile in Edit mode. */
export default function useIsTileEditing() {
    return useContext(TileEditingContext);
}
