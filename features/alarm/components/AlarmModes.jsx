import chunk from 'lodash/chunk';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE } from '../../../constants/metrics';
import useTheme from '../../../hooks/useTheme';
import { isResponding } from '../../../utils/deviceStatus';
import { getText } from '../../../utils/i18n';
import { planCellGrid } from '../../../utils/tileLayout';
import usePendingCommand from '../../access/hooks/usePendingCommand';
import { getStateAppearance } from '../../access/utils/stateAppearance';
import { setAlarmMode } from '../alarmCommands';
import { listAlarmModes } from '../utils/alarmState';
import AlarmModeButton from './AlarmModeButton';

const GAP = 6;
const MIN_CELL = { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE };

/** Fills `box` with a button for each mode that the alarm accepts. Only a confirmed mode is shown as selected. */
export default function AlarmModes({ snapshot, tile, box }) {
    const theme = useTheme();
    const { isSending, pendingValue } = usePendingCommand(snapshot);
    const modes = listAlarmModes(snapshot.device);
    if (modes.length === 0) {
        return null;
    }
    const grid = planCellGrid({ itemCount: modes.length, box, minCell: MIN_CELL, gap: GAP, aspectRatio: 1.6 });

    return (
        <View role="radiogroup" aria-label={getText('alarm.mode')} style={[styles.grid, { height: box.height }]}>
            {chunk(modes, grid.columnCount).map((row) => (
                <View key={row[0].name} style={styles.row}>
                    {row.map((mode) => (
                        <AlarmModeButton
                            key={mode.name}
                            mode={mode}
                            color={getStateAppearance(mode, theme, tile).color ?? theme.textSecondary}
                            width={grid.cellWidth}
                            height={grid.cellHeight}
                            isSelected={mode.value === snapshot.values.currentAlarmState}
                            isBusy={mode.value === pendingValue}
                            isDisabled={isSending || !isResponding(snapshot)}
                            onPress={() => setAlarmMode(snapshot.id, mode.value)}
                        />
                    ))}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexGrow: 1, gap: GAP },
    row: { flex: 1, flexDirection: 'row', gap: GAP },
});
