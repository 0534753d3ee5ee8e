import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import TileFrame from '../../../components/tile/TileFrame';
import TileStatus from '../../../components/tile/TileStatus';
import useTheme from '../../../hooks/useTheme';
import useTile from '../../../hooks/useTile';
import { getText } from '../../../utils/i18n';
import definition from '../definition';
import useFloorPlan from '../hooks/useFloorPlan';
import { fitImage, canFitPins } from '../utils/planGeometry';
import LivePlan from './LivePlan';
import PinList from './PinList';
import PlanPreview from './PlanPreview';

const IMAGE_MARGIN = 12;
const LIST_MIN_HEIGHT = 80;

export default function FloorPlanTile({ tile }) {
    const theme = useTheme();
    const { width, height } = useTile();
    const floorPlan = useFloorPlan(tile.config.floorPlanId);
    if (!floorPlan) {
        return <TileStatus icon={definition.icon} title={tile.title} message={getText('floorPlan.missing')} />;
    }
    const title = tile.title || floorPlan.name;
    const stateText = getText('floorPlan.deviceCount', { count: floorPlan.pins.length });
    const size = fitImage(floorPlan.aspectRatio, { width, height }, IMAGE_MARGIN);
    const listBox = { width: width - 2 * IMAGE_MARGIN, height: height - size.height - 4 * IMAGE_MARGIN };
    const hasList = listBox.height >= LIST_MIN_HEIGHT && floorPlan.pins.length > 0;
    const showFullScreen = () => router.navigate({ pathname: '/floor-plan/[id]', params: { id: floorPlan.id } });

    if (!canFitPins(size)) {
        return (
            <TileFrame title={title} stateText={stateText} tint={tile.colour} onPress={showFullScreen}>
                <PlanPreview floorPlan={floorPlan} title={title} detail={stateText} />
            </TileFrame>
        );
    }
    return (
        <TileFrame
            title={title}
            stateText={stateText}
            tint={tile.colour}
            isPadded={false}
            hasControls
            onPress={showFullScreen}
        >
            <View style={styles.plan}>
                <LivePlan floorPlan={floorPlan} size={size} />
                <View aria-hidden style={[styles.caption, { backgroundColor: theme.elevated }]}>
                    <Icon name={tile.icon || 'arrow-expand'} size={14} color={theme.textSecondary} />
                    <AppText size={13} weight="bold" numberOfLines={1} style={styles.title}>
                        {title}
                    </AppText>
                </View>
            </View>
            {hasList && (
                <View aria-hidden style={styles.list}>
                    <PinList pins={floorPlan.pins} box={listBox} />
                </View>
            )}
        </TileFrame>
    );
}

const styles = StyleSheet.create({
    plan: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
    caption: {
        position: 'absolute',
        left: 10,
        bottom: 10,
        maxWidth: '42%',
        paddingHorizontal: 10,
        paddingVertical: 5,
        borderRadius: 14,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        pointerEvents: 'none',
    },
    list: { alignItems: 'center', paddingBottom: IMAGE_MARGIN, pointerEvents: 'none' },
    title: { flexShrink: 1 },
});
