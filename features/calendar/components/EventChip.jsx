import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { getLineHeight } from '../../../constants/typography';

const getDetailSize = (fontSize) => Math.max(11, Math.round(fontSize * 0.8));

/** Returns the height that a chip needs for its detail and `titleLineCount` lines of title. */
export function getChipHeight(fontSize, titleLineCount) {
    return getLineHeight(fontSize) * titleLineCount + getLineHeight(getDetailSize(fontSize)) + Math.round(fontSize / 4);
}

/** An event's `title` above its optional `detail`. `colors` is one of the event styles of getCalendarColors. */
export default function EventChip({ title, detail, colors, fontSize, height, style }) {
    const shape = { minHeight: height, paddingHorizontal: fontSize * 0.42, borderRadius: fontSize * 0.55 };

    return (
        <View style={[styles.chip, shape, { backgroundColor: colors.background }, style]}>
            <AppText
                size={fontSize}
                weight="bold"
                color={colors.title}
                numberOfLines={height >= getChipHeight(fontSize, 2) ? 2 : 1}
            >
                {title}
            </AppText>
            {detail ? (
                <AppText size={getDetailSize(fontSize)} color={colors.detail} numberOfLines={1}>
                    {detail}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    chip: { justifyContent: 'center', pointerEvents: 'none' },
});
