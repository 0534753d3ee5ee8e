import maxBy from 'lodash/maxBy';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconChip from '../../../components/IconChip';
import { getLineHeight } from '../../../constants/typography';
import useTheme from '../../../hooks/useTheme';
import useTile from '../../../hooks/useTile';
import { estimateTextWidth, fitFontSize } from '../../../utils/textFit';
import { arrangeSummary } from '../../../utils/tileLayout';

const MIN_TITLE_SIZE = 14;
/** The share of its lines that wrapped text fills, given that lines break between words. */
const WRAP_EFFICIENCY = 0.85;

/** By arrangement: the title's largest font size as a fraction of the height, and its number of lines. */
const TITLE_METRICS = {
    row: { maxFraction: 0.28, lineCount: 2 },
    centered: { maxFraction: 0.135, lineCount: 3 },
    compact: { maxFraction: 0.205, lineCount: 2 },
};

/** A scene's main value is its name, so this differs from TileSummary in wrapping the large text. */
export default function SceneSummary({ icon, color, isActive, title, stateText }) {
    const theme = useTheme();
    const { scale, contentWidth, contentHeight } = useTile();
    const { name, chipSize, gap, textWidth } = arrangeSummary({
        width: contentWidth,
        height: contentHeight,
        centeredChipFraction: 0.32,
    });
    const { maxFraction, lineCount } = TITLE_METRICS[name];
    const longestWord = maxBy(title.split(/\s+/), (word) => estimateTextWidth(word, 1));
    const wrappedSize = fitFontSize(title, textWidth * lineCount * WRAP_EFFICIENCY, contentHeight * maxFraction);
    const titleSize = Math.max(MIN_TITLE_SIZE, fitFontSize(longestWord, textWidth, wrappedSize));
    const stateSize = Math.max(12, Math.round(12.5 * scale));
    const textStyle = name === 'centered' && styles.centeredText;
    const besideChipStyle = { left: chipSize + 8, top: (chipSize - getLineHeight(stateSize)) / 2 };
    const stateLabel = (
        <AppText
            size={stateSize}
            weight={isActive ? 'bold' : 'medium'}
            color={isActive ? theme.getReadableColor(color) : theme.textSecondary}
            numberOfLines={1}
            style={name === 'compact' ? [styles.besideChip, besideChipStyle] : textStyle}
        >
            {stateText}
        </AppText>
    );

    return (
        <View style={[styles.summary, styles[name], { gap }]}>
            <IconChip icon={icon} size={chipSize} color={color} isActive={isActive} />
            {name === 'compact' && isActive && stateLabel}
            <View style={{ maxWidth: textWidth }}>
                <AppText size={titleSize} weight="bold" numberOfLines={lineCount} style={textStyle}>
                    {title}
                </AppText>
                {name !== 'compact' && stateLabel}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { flex: 1 },
    compact: { justifyContent: 'space-between' },
    row: { flexDirection: 'row', alignItems: 'center' },
    centered: { alignItems: 'center', justifyContent: 'center' },
    centeredText: { textAlign: 'center' },
    besideChip: { position: 'absolute', right: 0 },
});
