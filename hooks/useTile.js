import { createContext, useContext } from 'react';

export const TileContext = createContext(null);

/**
 * Returns the environment of the tile being rendered: the fields of getTileMetrics, and
 * `sliderAxis` ('vertical' or 'horizontal') and `onRelink`.
 */
export default function useTile() {
    return useContext(TileContext);
}
