import TileFrame from '../../components/TileFrame';
import TileSummary from '../../components/TileSummary';

// SCAFFOLD
export default {
    Tile: ({ tile }) => (
        <TileFrame title={tile.title || tile.kind}>
            <TileSummary icon="air-filter" value={tile.kind} title={tile.title} />
        </TileFrame>
    ),
};
