import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import TileFrame from '../../../components/tile/TileFrame';
import TileHeader from '../../../components/tile/TileHeader';
import useDevice from '../../../hooks/useDevice';
import useTemperatureUnit from '../../../hooks/useTemperatureUnit';
import useTheme from '../../../hooks/useTheme';
import useTile from '../../../hooks/useTile';
import useTileTitle from '../../../hooks/useTileTitle';
import { hasTileIndicator, TILE_INDICATOR_WIDTH } from '../../../utils/tileIndicator';
import { openThermostatPanel } from '../openThermostatPanel';
import { getClimateAppearance } from '../utils/climateAppearance';
import { getClimateLayout } from '../utils/climateLayout';
import { describeClimate, describeRoom, formatCurrentDegrees } from '../utils/climateText';
import { listSetpointNames } from '../utils/setpoints';
import ModeSelector from './ModeSelector';
import SetpointControls from './SetpointControls';
import ThermostatRing from './ThermostatRing';

/** At 1×1 the contents extend this far into the card's padding, which makes room for a 44 point pill. */
const COMPACT_OVERHANG = 5;

export default function ThermostatTile({ tile }) {
    const theme = useTheme();
    const metrics = useTile();
    const snapshot = useDevice(tile.accessoryIds[0]);
    const title = useTileTitle(tile);
    const unit = useTemperatureUnit(tile.config);
    const appearance = getClimateAppearance(snapshot, theme);
    const icon = tile.icon || appearance.icon;
    const color = (appearance.isActive && tile.colour) || appearance.color;
    const layout = getClimateLayout(metrics, listSetpointNames(snapshot).length);
    const isCompact = layout.name === 'compact';

    const heading = layout.hasChip ? (
        <TileHeader
            icon={icon}
            color={color}
            isActive={appearance.isActive}
            title={title}
            subtitle={describeRoom(snapshot)}
        />
    ) : (
        <AppText
            size={Math.round(13 * Math.sqrt(metrics.scale))}
            weight="bold"
            numberOfLines={layout.titleLineCount}
            style={[styles.title, hasTileIndicator(snapshot) && styles.besideIndicator]}
        >
            {title}
        </AppText>
    );
    const ring = <ThermostatRing snapshot={snapshot} unit={unit} color={color} width={layout.ringWidth} />;
    const steppers = (
        <SetpointControls
            snapshot={snapshot}
            unit={unit}
            width={layout.stepperWidth + (isCompact ? 2 * COMPACT_OVERHANG : 0)}
            height={layout.stepperHeight}
            isStacked={layout.isStacked}
        />
    );
    const modes = layout.modeSize > 0 && <ModeSelector snapshot={snapshot} size={layout.modeSize} />;

    return (
        <TileFrame
            title={title}
            stateText={describeClimate(snapshot, unit)}
            snapshots={[snapshot]}
            hasControls
            onPress={() => openThermostatPanel({ id: snapshot.id, title, config: tile.config })}
        >
            {isCompact && (
                <View style={[styles.column, styles.compact]}>
                    <View style={styles.readout}>
                        <View style={styles.degrees}>
                            <AppText size={Math.round(metrics.contentHeight * 0.27)} weight="bold" isNumeric>
                                {formatCurrentDegrees(snapshot, unit)}
                            </AppText>
                            <Icon name={icon} size={20} color={theme.getReadableColor(color)} />
                        </View>
                        <AppText size={12} isSecondary numberOfLines={1}>
                            {title}
                        </AppText>
                    </View>
                    {steppers}
                </View>
            )}
            {layout.name === 'column' && (
                <View style={[styles.column, layout.hasSpareHeight && styles.spread]}>
                    {heading}
                    {ring}
                    {steppers}
                    {modes}
                </View>
            )}
            {layout.name === 'split' && (
                <View style={[styles.row, { gap: layout.gap }]}>
                    {ring}
                    <View style={[styles.column, styles.spread]}>
                        {heading}
                        {steppers}
                        {modes}
                    </View>
                </View>
            )}
            {layout.name === 'row' && (
                <View style={[styles.row, { gap: layout.gap }]}>
                    {ring}
                    <View style={styles.column}>{heading}</View>
                    {steppers}
                </View>
            )}
        </TileFrame>
    );
}

const styles = StyleSheet.create({
    column: { flex: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
    row: { flex: 1, flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
    spread: { alignSelf: 'stretch', justifyContent: 'space-evenly' },
    compact: { marginVertical: -COMPACT_OVERHANG },
    readout: { pointerEvents: 'none' },
    degrees: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    besideIndicator: { paddingHorizontal: TILE_INDICATOR_WIDTH },
    title: { textAlign: 'center', pointerEvents: 'none' },
});
