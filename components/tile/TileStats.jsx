import { StyleSheet, View } from 'react-native';

import { fitFontSize } from '../../utils/textFit';
import AppText from '../AppText';

/** A row of secondary values. Each of `stats` is `{label, text, unit?}`. */
export default function TileStats({ stats, width, rowHeight }) {
    const cellWidth = Math.floor(width / stats.length);
    const captionSize = Math.max(11, Math.round(rowHeight * 0.19));
    const textSize = Math.min(...stats.map(({ text }) => fitFontSize(text, cellWidth - 6, rowHeight * 0.36)));

    return (
        <View style={[styles.row, { width }]}>
            {stats.map(({ label, text, unit }) => (
                <View key={label} style={[styles.cell, { width: cellWidth, height: rowHeight }]}>
                    <AppText size={captionSize} isSecondary numberOfLines={1}>
                        {label}
                    </AppText>
                    <AppText size={textSize} weight="bold" isNumeric numberOfLines={1}>
                        {text}
                    </AppText>
                    {unit && (
                        <AppText size={captionSize} isSecondary numberOfLines={1} style={styles.unit}>
                            {unit}
                        </AppText>
                    )}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignSelf: 'center', pointerEvents: 'none' },
    cell: { justifyContent: 'center' },
    unit: { marginTop: -2 },
});
