import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { formatDegrees } from '../../../utils/temperature';
import { estimateTextWidth, fitFontSize } from '../../../utils/textFit';
import { formatHighAndLow, getConditionText } from '../utils/weatherText';
import WeatherSymbol from './WeatherSymbol';

export const ROW_MIN_WIDTH = 185;
const MIN_TEXT_SIZE = 11;
const SYMBOL_RATIO = 0.92;

/**
 * The current symbol and temperature, with the condition and today's range beside them or, in a narrow box, below.
 * `caption` is a further line; in a narrow box it replaces the range. With `isCaptionRequired`, a long caption
 * wraps in place of another line instead of being truncated.
 */
export default function CurrentWeather({ outlook, unit, caption, isCaptionRequired, width, height }) {
    const { current, days } = outlook;
    const isRow = width >= ROW_MIN_WIDTH;
    const degrees = formatDegrees(current.temperature, unit);
    const conditionText = getConditionText(current.condition);
    const rangeText = formatHighAndLow(days[0], unit);

    const valueEmWidth = estimateTextWidth(degrees, 1) + SYMBOL_RATIO + 0.1;
    const maxValueWidth = isRow ? width * 0.56 : width;
    const valueSize = Math.floor(Math.min(maxValueWidth / valueEmWidth, height * (isRow ? 0.84 : 0.5)));
    const textWidth = isRow ? width - valueSize * valueEmWidth - 8 : width;
    const maxTextSize = isRow ? Math.min(height * (caption ? 0.25 : 0.28), width * 0.065) : height * 0.165;
    const isCaptionWrapped = isCaptionRequired && estimateTextWidth(caption, MIN_TEXT_SIZE) > textWidth;
    const detailLines = isRow && !isCaptionWrapped ? [rangeText, caption].filter(Boolean) : [caption || rangeText];
    const textStyle = isRow && styles.trailingText;

    return (
        <View style={[isRow ? styles.row : styles.stack, { height }]}>
            <View style={[styles.value, { gap: valueSize * 0.1 }]}>
                <WeatherSymbol
                    condition={current.condition}
                    isNight={current.isNight}
                    size={valueSize * SYMBOL_RATIO}
                />
                <AppText allowFontScaling={false} size={valueSize} weight="bold" isNumeric>
                    {degrees}
                </AppText>
            </View>
            <View style={{ width: textWidth }}>
                {(isRow || !isCaptionWrapped) && (
                    <AppText
                        allowFontScaling={false}
                        size={fitFontSize(conditionText, textWidth, maxTextSize)}
                        weight="bold"
                        numberOfLines={1}
                        style={textStyle}
                    >
                        {conditionText}
                    </AppText>
                )}
                {detailLines.map((line, index) => (
                    <AppText
                        allowFontScaling={false}
                        key={index}
                        size={fitFontSize(line, textWidth, maxTextSize * (index === 0 ? 0.88 : 0.7))}
                        isSecondary
                        numberOfLines={isCaptionWrapped ? 2 : 1}
                        style={textStyle}
                    >
                        {line}
                    </AppText>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    stack: { justifyContent: 'center' },
    value: { flexDirection: 'row', alignItems: 'center' },
    trailingText: { textAlign: 'right' },
});
