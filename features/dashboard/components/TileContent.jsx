import { Suspense } from 'react';

import ErrorBoundary from '../../../components/ErrorBoundary';
import { TileEditingContext } from '../../../hooks/useIsTileEditing';
import { TileVisibilityContext } from '../../../hooks/useIsTileVisible';
import { TileContext } from '../../../hooks/useTile';
import { getTileMetrics } from '../../../utils/tileMetrics';
import { openRelink } from '../openSheets';
import { tileViews } from '../tileViews';
import ErrorTile from './ErrorTile';
import LockedTile from './LockedTile';

/** Renders the view of `tile` at `width` by `height` points. */
export default function TileContent({ tile, width, height, formFactor, isVisible, isEditing, isLocked }) {
    const TileView = isLocked ? LockedTile : tileViews[tile.kind].Tile;
    const environment = {
        ...getTileMetrics(width, height),
        sliderAxis: formFactor === 'phone' ? 'horizontal' : 'vertical',
        onRelink: () => openRelink(tile),
    };

    return (
        <TileContext value={environment}>
            <TileVisibilityContext value={isVisible}>
                <TileEditingContext value={isEditing}>
                    <ErrorBoundary renderFallback={(retry) => <ErrorTile tile={tile} onRetry={retry} />}>
                        <Suspense>
                            <TileView tile={tile} />
                        </Suspense>
                    </ErrorBoundary>
                </TileEditingContext>
            </TileVisibilityContext>
        </TileContext>
    );
}
