import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import TileItemGrid from '../../../components/tile/TileItemGrid';
import { CONTROL_RADIUS } from '../../../constants/metrics';
import useTheme from '../../../hooks/useTheme';
import { applyAlpha } from '../../../utils/color';
import { formatPercent } from '../../../utils/format';
import { getText } from '../../../utils/i18n';
import { isGate, listLockActions } from '../utils/lockState';
import BoltDrawing from './BoltDrawing';
import GateDrawing from './GateDrawing';

const DRAWING_MIN_HEIGHT = 100;
const ITEMS_MIN_BOX = { width: 280, height: 260 };
const ITEMS_HEIGHT = 60;

function listDetailItems({ device, values }) {
    const battery = values.batteryLevel === undefined ? '' : formatPercent(values.batteryLevel);
    const actionNames = listLockActions(device).map(({ name }) => getText(`locks.actions.${name}`));
    return [
        { icon: 'battery-70', title: getText('locks.battery'), value: battery },
        { icon: 'gesture-tap', title: getText('locks.tapFor'), value: actionNames.join(' · ') },
    ].filter(({ value }) => value);
}

/** The second area of a large lock tile: a drawing of the confirmed position, and the battery level and actions. */
export default function LockDetails({ snapshot, color, box }) {
    const theme = useTheme();
    const Drawing = isGate(snapshot.device) ? GateDrawing : BoltDrawing;
    const drawingColor = color ?? theme.textSecondary;
    const items = listDetailItems(snapshot);
    const isStrip = box.height < DRAWING_MIN_HEIGHT;
    const itemsBox = isStrip ? { ...box, width: box.width * 0.6 } : { ...box, height: ITEMS_HEIGHT };
    const hasItems =
        items.length > 0 && box.width >= ITEMS_MIN_BOX.width && (isStrip || box.height >= ITEMS_MIN_BOX.height);

    return (
        <View aria-hidden style={[styles.container, isStrip && styles.strip, box]}>
            <View style={[styles.drawing, { backgroundColor: applyAlpha(drawingColor, 0.1) }]}>
                <Svg width="100%" height="100%" viewBox="0 0 200 110" style={StyleSheet.absoluteFill}>
                    <Drawing values={snapshot.values} color={drawingColor} />
                </Svg>
            </View>
            {hasItems && <TileItemGrid items={items} box={itemsBox} />}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: 5 },
    strip: { flexDirection: 'row' },
    drawing: { flex: 1, borderRadius: CONTROL_RADIUS, overflow: 'hidden' },
});
