import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { formatTime } from '../../../utils/format';
import { listTimeTicks } from '../utils/chartGeometry';

const LABEL_WIDTH_EM = 5.4;

/** The times of day below a chart of `series`. A label that would extend past either end is left out. */
export default function TimeAxis({ series, width, height, fontSize }) {
    const labelWidth = fontSize * LABEL_WIDTH_EM;
    const labels = listTimeTicks(series, width >= 4.4 * labelWidth ? 6 : 8)
        .map(({ timeMs, fraction }) => ({ timeMs, left: fraction * width - labelWidth / 2 }))
        .filter(({ left }) => left >= 0 && left + labelWidth <= width);

    return (
        <View style={{ height }}>
            {labels.map(({ timeMs, left }) => (
                <AppText
                    key={timeMs}
                    size={fontSize}
                    isSecondary
                    numberOfLines={1}
                    allowFontScaling={false}
                    style={[styles.label, { left, width: labelWidth }]}
                >
                    {formatTime(timeMs)}
                </AppText>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    label: { position: 'absolute', bottom: 0, textAlign: 'center' },
});
