import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';

import { CONTROL_RADIUS } from '../../constants/metrics';
import useTheme from '../../hooks/useTheme';
import AppText from '../AppText';
import Icon from '../Icon';

const TWO_LINE_MIN_HEIGHT = 38;
const INLINE_VALUE_MIN_WIDTH = 200;

/** A cell of TileItemGrid. Where `value` has no room, the icon and its `color` still show the state. */
export default function TileItem({ icon, color, title, value, width, height }) {
    const theme = useTheme();
    const fontSize = Math.round(clamp(Math.min(height * 0.25, width * 0.075), 12, 26));
    const hasTwoLines = height >= TWO_LINE_MIN_HEIGHT;
    const hasValue = Boolean(value) && (hasTwoLines || width >= INLINE_VALUE_MIN_WIDTH);
    const cellStyle = {
        gap: fontSize * 0.6,
        paddingHorizontal: fontSize * 0.75,
        borderRadius: Math.min(CONTROL_RADIUS, height / 3),
        backgroundColor: theme.isDark ? theme.card : theme.fill,
    };

    return (
        <View style={[styles.cell, cellStyle]}>
            <Icon
                name={icon}
                size={Math.round(fontSize * (hasTwoLines ? 1.75 : 1.4))}
                color={color ? theme.getReadableColor(color) : theme.textSecondary}
            />
            <View style={[styles.texts, !hasTwoLines && styles.inlineTexts]}>
                <AppText
                    size={fontSize}
                    weight="bold"
                    numberOfLines={height >= fontSize * 4.4 ? 2 : 1}
                    style={!hasTwoLines && styles.texts}
                >
                    {title}
                </AppText>
                {hasValue && (
                    <AppText size={Math.max(12, Math.round(fontSize * 0.85))} isSecondary numberOfLines={1}>
                        {value}
                    </AppText>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    cell: { flex: 1, flexDirection: 'row', alignItems: 'center' },
    texts: { flex: 1 },
    inlineTexts: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
