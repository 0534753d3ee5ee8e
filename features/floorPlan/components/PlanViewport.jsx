import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import IconButton from '../../../components/controls/IconButton';
import { MIN_TARGET_SIZE } from '../../../constants/metrics';
import useTheme from '../../../hooks/useTheme';
import { getText } from '../../../utils/i18n';
import { fitImage } from '../utils/planGeometry';

const MARGIN = MIN_TARGET_SIZE / 2;
const MIN_ZOOM = 1.5;
const MAX_ZOOM = 3;

/**
 * Fills its parent with `renderPlan(size)` at the size that fits. Where that leaves much of the parent empty, as with
 * a wide plan on a phone, a button enlarges the plan, which then scrolls.
 */
export default function PlanViewport({ aspectRatio, renderPlan }) {
    const theme = useTheme();
    const scrollViewRef = useRef(null);
    const [box, setBox] = useState({ width: 0, height: 0 });
    const [isZoomed, setIsZoomed] = useState(false);

    function centerPlan(width, height) {
        scrollViewRef.current?.scrollTo({ x: (width - box.width) / 2, y: (height - box.height) / 2, animated: false });
    }

    function renderContent() {
        const { width, height } = fitImage(aspectRatio, box, MARGIN);
        const fillingZoom = Math.max((box.width - 2 * MARGIN) / width, (box.height - 2 * MARGIN) / height);
        const canZoom = fillingZoom >= MIN_ZOOM;
        const zoom = isZoomed && canZoom ? Math.min(fillingZoom, MAX_ZOOM) : 1;
        const isWide = aspectRatio > box.width / box.height;
        return (
            <>
                <ScrollView
                    ref={scrollViewRef}
                    onContentSizeChange={centerPlan}
                    horizontal={isWide}
                    scrollEnabled={zoom > 1}
                    contentContainerStyle={styles.content}
                >
                    {renderPlan({ width: width * zoom, height: height * zoom })}
                </ScrollView>
                {canZoom && (
                    <IconButton
                        icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
                        label={getText(isZoomed ? 'floorPlan.zoomOut' : 'floorPlan.zoomIn')}
                        size={52}
                        backgroundColor={theme.elevated}
                        onPress={() => setIsZoomed(!isZoomed)}
                        style={styles.zoomButton}
                    />
                )}
            </>
        );
    }

    return (
        <View onLayout={(event) => setBox(event.nativeEvent.layout)} style={styles.viewport}>
            {box.width > 0 && renderContent()}
        </View>
    );
}

const styles = StyleSheet.create({
    viewport: { flex: 1 },
    content: { flexGrow: 1, padding: MARGIN, alignItems: 'center', justifyContent: 'center' },
    zoomButton: { position: 'absolute', right: 16, bottom: 16 },
});
