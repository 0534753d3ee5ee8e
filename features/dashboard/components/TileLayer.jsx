import { useIsFocused } from 'expo-router';

import { findLockedTileIds } from '../../premium/gate';
import { useUsage } from '../premiumAccess';
import TileHost from './TileHost';

export default function TileLayer({ geometry, isPageMounted, isOnScreen }) {
    const isFocused = useIsFocused();
    const lockedTileIds = findLockedTileIds(useUsage(geometry.layout));

    return geometry.placements
        .filter((placement) => isPageMounted(placement.pageIndex))
        .map((placement) => (
            <TileHost
                key={placement.tile.id}
                placement={placement}
                formFactor={geometry.formFactor}
                isEditing={geometry.isEditing}
                isVisible={isFocused && isOnScreen(placement)}
                isOffPage={geometry.formFactor === 'tablet' && !isOnScreen(placement)}
                isLocked={lockedTileIds.has(placement.tile.id)}
            />
        ));
}
