import { StyleSheet, View } from 'react-native';

import useTile from '../../hooks/useTile';
import { fitFontSize } from '../../utils/textFit';
import AppText from '../AppText';
import IconChip from '../IconChip';

const LARGE_MIN_HEIGHT = 150;
const ROW_MIN_WIDTH = 180;
const ROW_MIN_ASPECT_RATIO = 1.6;

function getArrangement(width, height, scale) {
    const titleSize = Math.round(13.5 * scale);
    if (width >= ROW_MIN_WIDTH && width / height >= ROW_MIN_ASPECT_RATIO) {
        const chipSize = Math.round(Math.min(height * 0.62, width * 0.3));
        const gap = Math.round(chipSize * 0.22);
        const textWidth = width - chipSize - gap;
        return { name: 'row', chipSize, gap, textWidth, valueSize: height * 0.34, titleSize };
    }
    if (height >= LARGE_MIN_HEIGHT) {
        const chipSize = Math.round(Math.min(height * 0.34, width * 0.62));
        const gap = Math.round(chipSize * 0.14);
        return { name: 'centered', chipSize, gap, textWidth: width, valueSize: height * 0.2, titleSize: titleSize - 2 };
    }
    const chipSize = Math.round(height * 0.4);
    return { name: 'compact', chipSize, gap: 0, textWidth: width, valueSize: height * 0.27, titleSize: titleSize - 1 };
}

/**
 * The standard contents of a tile: icon chip, main `value`, `title` and, where there is room, `detail`.
 * It arranges itself for the tile's content box, or for `width` and `height` when it shares the tile.
 */
export default function TileSummary({ icon, color, isActive, value, valueColor, title, detail, width, height }) {
    const { scale, contentWidth, contentHeight } = useTile();
    const boxHeight = height ?? contentHeight;
    const { name, chipSize, gap, textWidth, valueSize, titleSize } = getArrangement(
        width ?? contentWidth,
        boxHeight,
        scale,
    );
    const textStyle = name === 'centered' && styles.centeredText;
    const hasDetail = Boolean(detail) && name !== 'compact';
    const isLarge = boxHeight >= LARGE_MIN_HEIGHT;

    return (
        <View style={[styles.summary, styles[name], isLarge && styles.large, { gap }]}>
            <IconChip icon={icon} size={chipSize} color={color} isActive={isActive} />
            <View style={{ maxWidth: textWidth }}>
                <AppText
                    size={fitFontSize(value, textWidth, valueSize)}
                    weight="bold"
                    color={valueColor}
                    isNumeric
                    numberOfLines={1}
                    style={textStyle}
                >
                    {value}
                </AppText>
                <AppText
                    size={Math.max(12, titleSize)}
                    isSecondary
                    numberOfLines={isLarge || (name === 'row' && !hasDetail) ? 2 : 1}
                    style={textStyle}
                >
                    {title}
                </AppText>
                {hasDetail && (
                    <AppText
                        size={Math.max(12, Math.round(titleSize * 0.78))}
                        isSecondary
                        numberOfLines={1}
                        style={textStyle}
                    >
                        {detail}
                    </AppText>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { flex: 1, pointerEvents: 'none' },
    compact: { justifyContent: 'space-between' },
    row: { flexDirection: 'row', alignItems: 'center' },
    centered: { alignItems: 'center' },
    large: { justifyContent: 'center' },
    centeredText: { textAlign: 'center' },
});
