import { ScrollView, useWindowDimensions, View } from 'react-native';

import Background from '../../../components/Background';
import IconButton from '../../../components/IconButton';
import useFormFactor from '../../../hooks/useFormFactor';
import { TileContext } from '../../../hooks/useTile';
import { useConfigStore } from '../../../stores/configStore';
import { getTileMetrics } from '../../../utils/tileMetrics';
import { requirePremium } from '../../premium/requirePremium';
import { tileViews } from '../tileViews';

// SCAFFOLD
export default function DashboardScreen() {
    const tiles = useConfigStore((config) => config.layouts[0].pages[0].tiles);
    const isPhone = useFormFactor() === 'phone';
    const pitch = (useWindowDimensions().width - 28) / (isPhone ? 2 : 8);
    return (
        <>
            <Background />
            <IconButton icon="crown" label="Premium" onPress={() => requirePremium()} />
            <ScrollView contentContainerStyle={{ margin: 19, flexDirection: 'row', flexWrap: 'wrap', gap: 12 }}>
                {tiles.map((tile) => {
                    const { Tile } = tileViews[tile.kind];
                    const width = Math.min(tile.w, isPhone ? 2 : 8) * pitch - 12;
                    const height = tile.h * 122 - 12;
                    return (
                        <View
                            key={tile.id}
                            style={[
                                { width, height },
                                !isPhone && { position: 'absolute', left: tile.x * pitch, top: tile.y * 122 },
                            ]}
                        >
                            <TileContext
                                value={{
                                    ...getTileMetrics(width, height),
                                    isVisible: true,
                                    isEditing: false,
                                    sliderAxis: isPhone ? 'horizontal' : 'vertical',
                                }}
                            >
                                <Tile tile={tile} />
                            </TileContext>
                        </View>
                    );
                })}
            </ScrollView>
        </>
    );
}
