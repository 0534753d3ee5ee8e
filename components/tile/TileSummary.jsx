import { StyleSheet, View } from 'react-native';

import useTile from '../../hooks/useTile';
import { fitFontSize } from '../../utils/textFit';
import { arrangeSummary } from '../../utils/tileLayout';
import { TALL_MIN_HEIGHT } from '../../utils/tileMetrics';
import AppText from '../AppText';
import IconChip from '../IconChip';

/** By arrangement: the value's font size as a fraction of the height, and points to add to the title's font size. */
const TEXT_METRICS = {
    row: { valueFraction: 0.34, titleOffset: 0 },
    centered: { valueFraction: 0.2, titleOffset: -2 },
    compact: { valueFraction: 0.27, titleOffset: -1 },
};

/**
 * The standard contents of a tile: icon chip, main `value`, `title` and, where there is room, `detail`.
 * It arranges itself for the tile's content box, or for `width` and `height` when it shares the tile.
 */
export default function TileSummary({ icon, color, isActive, value, valueColor, title, detail, width, height }) {
    const { scale, contentWidth, contentHeight } = useTile();
    const boxHeight = height ?? contentHeight;
    const { name, chipSize, gap, textWidth } = arrangeSummary({
        width: width ?? contentWidth,
        height: boxHeight,
        centeredChipFraction: 0.34,
    });
    const valueSize = boxHeight * TEXT_METRICS[name].valueFraction;
    const titleSize = Math.round(13.5 * scale) + TEXT_METRICS[name].titleOffset;
    const textStyle = name === 'centered' && styles.centeredText;
    const hasDetail = Boolean(detail) && name !== 'compact';
    const isLarge = boxHeight >= TALL_MIN_HEIGHT;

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
