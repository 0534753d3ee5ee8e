import { View } from 'react-native';

import TileContent from './TileContent';

export default function TileHost({ placement: { tile, left, top, width, height }, isOffPage, ...props }) {
    return (
        <View
            testID={`tile-${tile.id}`}
            aria-hidden={isOffPage}
            style={{ position: 'absolute', left, top, width, height }}
        >
            <TileContent tile={tile} width={width} height={height} {...props} />
        </View>
    );
}
