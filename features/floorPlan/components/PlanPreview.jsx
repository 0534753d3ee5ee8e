import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { getLineHeight } from '../../../constants/typography';
import useTile from '../../../hooks/useTile';
import { fitImage } from '../utils/planGeometry';
import PinList from './PinList';
import PlanImage from './PlanImage';

const GAP = 12;
const TITLE_MIN_WIDTH = 150;
const LIST_MIN_WIDTH = 200;

/** The contents of a tile that is too small to tap pins on. A wide one lists the pins beside the image. */
export default function PlanPreview({ floorPlan, title, detail }) {
    const { scale, contentWidth, contentHeight } = useTile();
    const isRow = contentWidth > 2.2 * contentHeight;
    const hasDetail = isRow || contentHeight > contentWidth;
    const titleSize = Math.round((hasDetail ? 17 : 13) * Math.sqrt(scale));
    const imageBox = isRow
        ? { width: contentWidth * 0.45, height: contentHeight }
        : { width: contentWidth, height: contentHeight - getLineHeight(titleSize) };
    const size = fitImage(floorPlan.aspectRatio, imageBox, 0);
    const listBox = { width: contentWidth - size.width - TITLE_MIN_WIDTH - 2 * GAP, height: contentHeight };
    const hasList = isRow && listBox.width >= LIST_MIN_WIDTH && floorPlan.pins.length > 0;

    return (
        <View aria-hidden style={[styles.preview, isRow && styles.row]}>
            <PlanImage floorPlan={floorPlan} size={size} />
            <View style={isRow ? styles.rowTitles : styles.titles}>
                <AppText
                    size={titleSize}
                    weight="bold"
                    numberOfLines={hasDetail ? 2 : 1}
                    style={!isRow && styles.centeredText}
                >
                    {title}
                </AppText>
                {hasDetail && (
                    <AppText size={Math.round(13 * Math.sqrt(scale))} isSecondary numberOfLines={1}>
                        {detail}
                    </AppText>
                )}
            </View>
            {hasList && <PinList pins={floorPlan.pins} box={listBox} />}
        </View>
    );
}

const styles = StyleSheet.create({
    preview: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly', pointerEvents: 'none' },
    row: { flexDirection: 'row', gap: GAP },
    titles: { maxWidth: '100%', alignItems: 'center' },
    centeredText: { textAlign: 'center' },
    rowTitles: { flex: 1 },
});
