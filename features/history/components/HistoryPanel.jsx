import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import DeviceNotice from '../../../components/feedback/DeviceNotice';
import ListSection from '../../../components/list/ListSection';
import Sheet from '../../../components/overlay/Sheet';
import useDevice from '../../../hooks/useDevice';
import useSheetContentWidth from '../../../hooks/useSheetContentWidth';
import useTheme from '../../../hooks/useTheme';
import { getText } from '../../../utils/i18n';
import { readSample } from '../utils/series';
import HistoryChart from './HistoryChart';

const SHEET_WIDTH = 600;
/** The padding and border of a card, on both sides. */
const CHART_INSET = 34;

/** Shows the current value and the chart of each of `quantities` (see HistoryChart) of the device `id`. */
export default function HistoryPanel({ id, title, quantities, onClose }) {
    const theme = useTheme();
    const snapshot = useDevice(id);
    const chartWidth = useSheetContentWidth(SHEET_WIDTH) - CHART_INSET;

    return (
        <Sheet title={title} subtitle={getText('history.title')} maxWidth={SHEET_WIDTH} onClose={onClose}>
            <DeviceNotice snapshots={[snapshot]} />
            {quantities.map(({ label, toneName, ...quantity }) => {
                const { characteristicName, formatValue, convertValue = Number } = quantity;
                const value = readSample(snapshot, characteristicName);
                return (
                    <ListSection key={characteristicName} isPadded>
                        <View accessible tabIndex={0} style={styles.heading}>
                            <AppText variant="heading" isSecondary style={styles.label}>
                                {label}
                            </AppText>
                            <AppText variant="title" isNumeric>
                                {value === null ? getText('status.unknown') : formatValue(convertValue(value))}
                            </AppText>
                        </View>
                        <HistoryChart
                            snapshot={snapshot}
                            quantity={quantity}
                            color={theme.tones[toneName]}
                            width={chartWidth}
                            height={quantities.length > 1 ? 120 : 240}
                        />
                    </ListSection>
                );
            })}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
    label: { flex: 1 },
});
