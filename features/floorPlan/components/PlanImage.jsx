import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { CONTROL_RADIUS } from '../../../constants/metrics';
import useFileUri from '../../../hooks/useFileUri';
import useTheme from '../../../hooks/useTheme';
import { getText } from '../../../utils/i18n';
import { getMeanSide, getPinCenters } from '../utils/planGeometry';
import PinGlow from './PinGlow';

const GLOW_RADIUS_SCALE = 0.17;

/** The image of `floorPlan` at `size`, with the glow of its lamps. A restored plan's image can arrive late. */
export default function PlanImage({ floorPlan, size }) {
    const theme = useTheme();
    const uri = useFileUri(floorPlan.imagePath);
    const centers = getPinCenters(floorPlan.pins, size);
    const glowRadius = getMeanSide(size) * GLOW_RADIUS_SCALE;

    return (
        <View style={[styles.container, size]}>
            {uri ? (
                <Image aria-hidden alt="" source={{ uri }} contentFit="fill" style={StyleSheet.absoluteFill} />
            ) : null}
            {uri === null && (
                <View style={[styles.placeholder, { backgroundColor: theme.fill }]}>
                    <AppText size={12} isSecondary numberOfLines={2}>
                        {getText('floorPlan.imageMissing')}
                    </AppText>
                </View>
            )}
            {floorPlan.pins.map((pin, index) => (
                <PinGlow key={index} accessoryId={pin.accessoryId} center={centers[index]} radius={glowRadius} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { pointerEvents: 'none' },
    placeholder: { flex: 1, padding: 10, borderRadius: CONTROL_RADIUS },
});
