import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { getLineHeight } from '../../../constants/typography';
import useTile from '../../../hooks/useTile';
import { fitImage } from '../planGeometry';
import PinMarker from './PinMarker';
import PlanImage from './PlanImage';

const GAP = 12;
const TITLE_MIN_WIDTH = 150;
const MARKER_SIZE = 40;
const MARKER_GAP = 6;

/** The contents of a tile that is too small to tap pins on. A wide one lists the pins beside the image. */
export default function PlanPreview({ floorPlan, title, detail }) {
    const { scale, contentWidth, contentHeight } = useTile();
    const isRow = contentWidth > 2.2 * contentHeight;
    const titleSize = Math.round(isRow ? 17 * scale : 13 * Math.sqrt(scale));
    const imageBox = isRow
        ? { width: contentWidth * 0.45, height: contentHeight }
        : { width: contentWidth, height: contentHeight - getLineHeight(titleSize) };
    const size = fitImage(floorPlan.aspectRatio, imageBox, 0);
    const spareWidth = contentWidth - size.width - TITLE_MIN_WIDTH - 2 * GAP;
    const markerCount = isRow ? Math.floor(spareWidth / (MARKER_SIZE + MARKER_GAP)) : 0;

    return (
        <View aria-hidden style={[styles.preview, isRow && styles.row]}>
            <PlanImage floorPlan={floorPlan} size={size} />
            <View style={isRow ? styles.rowTitles : styles.titles}>
                <AppText size={titleSize} weight="bold" numberOfLines={isRow ? 2 : 1}>
                    {title}
                </AppText>
                {isRow && (
                    <AppText size={Math.round(13 * scale)} isSecondary numberOfLines={1}>
                        {detail}
                    </AppText>
                )}
            </View>
            {markerCount > 1 && (
                <View style={styles.markers}>
                    {floorPlan.pins.slice(0, markerCount).map((pin, index) => (
                        <PinMarker key={index} accessoryId={pin.accessoryId} size={MARKER_SIZE} />
                    ))}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    preview: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly', pointerEvents: 'none' },
    row: { flexDirection: 'row', gap: GAP },
    titles: { maxWidth: '100%' },
    rowTitles: { flex: 1 },
    markers: { flexDirection: 'row', gap: MARKER_GAP },
});
