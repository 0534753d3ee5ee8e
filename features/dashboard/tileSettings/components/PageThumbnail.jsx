import { StyleSheet, View } from 'react-native';

import { TABLET_COLUMN_COUNT, TABLET_ROW_COUNT } from '../../../../constants/grid';
import useTheme from '../../../../hooks/useTheme';

const COLUMN_PITCH = 26;
const ROW_PITCH = 23;
const GAP = 3;
const BORDER_WIDTH = 2;

/** A tablet page in miniature, which shows the effect of a move while the sheet covers the page itself. */
export default function PageThumbnail({ tiles, selectedTileId }) {
    const theme = useTheme();

    return (
        <View aria-hidden style={[styles.page, { borderColor: theme.fillStrong }]}>
            {tiles.map(({ id, x, y, w, h }) => (
                <View
                    key={id}
                    style={[
                        styles.tile,
                        {
                            left: x * COLUMN_PITCH + GAP,
                            top: y * ROW_PITCH + GAP,
                            width: w * COLUMN_PITCH - GAP,
                            height: h * ROW_PITCH - GAP,
                            backgroundColor: id === selectedTileId ? theme.accent : theme.fillStrong,
                        },
                    ]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    page: {
        width: TABLET_COLUMN_COUNT * COLUMN_PITCH + GAP + 2 * BORDER_WIDTH,
        height: TABLET_ROW_COUNT * ROW_PITCH + GAP + 2 * BORDER_WIDTH,
        marginHorizontal: 18,
        borderRadius: 10,
        borderWidth: BORDER_WIDTH,
    },
    tile: { position: 'absolute', borderRadius: 5 },
});
