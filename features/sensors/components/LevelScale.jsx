import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import AppText from '../../../components/AppText';
import { getLineHeight } from '../../../constants/typography';
import useTheme from '../../../hooks/useTheme';

/** A row of ticks that are drawn in `color` up to `fraction` (0 to 1), above evenly spaced `labels`. */
export default function LevelScale({ fraction, labels, color, width, height }) {
    const theme = useTheme();
    const labelSize = Math.max(11, Math.round(height * 0.2));
    const tickAreaHeight = height - getLineHeight(labelSize) - 4;
    const tickWidth = Math.max(3, Math.round(height / 14));
    const lastIndex = Math.round(width / (tickWidth * 2.6));
    const valueIndex = Math.round(clamp(fraction, 0, 1) * lastIndex);
    const visibleLabels = width >= 200 ? labels : [labels[0], labels.at(-1)];

    function getTicks(indexes, inset) {
        const getX = (index) => tickWidth / 2 + (index * (width - tickWidth)) / lastIndex;
        const d = indexes.map((index) => `M${getX(index)} ${inset}V${tickAreaHeight - inset}`).join('');
        return { d, strokeWidth: tickWidth, strokeLinecap: 'round' };
    }

    return (
        <View aria-hidden style={[styles.scale, { width, height }]}>
            <Svg width={width} height={tickAreaHeight}>
                <Path {...getTicks(range(valueIndex, lastIndex + 1), tickAreaHeight / 4)} stroke={theme.fillStrong} />
                <Path {...getTicks(range(valueIndex + 1), tickAreaHeight / 4)} stroke={color} />
                <Path {...getTicks([valueIndex], tickWidth / 2)} stroke={theme.text} />
            </Svg>
            <View style={styles.labels}>
                {visibleLabels.map((label, index) => (
                    <AppText
                        key={label}
                        size={labelSize}
                        isSecondary
                        isNumeric
                        style={[
                            styles.label,
                            index === 0 && styles.first,
                            index === visibleLabels.length - 1 && styles.last,
                        ]}
                    >
                        {label}
                    </AppText>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    scale: { alignSelf: 'center', justifyContent: 'space-between' },
    labels: { flexDirection: 'row' },
    label: { flex: 1, textAlign: 'center' },
    first: { textAlign: 'left' },
    last: { textAlign: 'right' },
});
