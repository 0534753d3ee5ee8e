import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import useTheme from '../../../hooks/useTheme';
import { fitFontSize } from '../../../utils/textFit';
import { getThresholdColor } from '../utils/climateAppearance';
import { MIN_STEPPER_WIDTH } from '../utils/climateLayout';
import { formatSetpoint } from '../utils/climateText';
import { listSetpointNames } from '../utils/setpoints';
import SetpointStepper from './SetpointStepper';

/** A stepper for each setpoint, `height` high. Where two do not fit into `width`, it shows their range as text. */
export default function SetpointControls({ snapshot, unit, width, height, isStacked = false }) {
    const theme = useTheme();
    const names = listSetpointNames(snapshot);
    const hasThresholds = names.length > 1;
    const isSideBySide = hasThresholds && !isStacked;
    const gap = Math.round(height / 8);
    const stepperWidth = isSideBySide ? (width - gap) / 2 : width;

    if (isSideBySide && stepperWidth < MIN_STEPPER_WIDTH) {
        const rangeText = names.map((name) => formatSetpoint(snapshot, name, unit)).join(' – ');
        return (
            <View style={[styles.range, { width, height, borderRadius: height / 2, backgroundColor: theme.fill }]}>
                <AppText size={fitFontSize(rangeText, width - 12, height * 0.4)} weight="bold" isNumeric>
                    {rangeText}
                </AppText>
            </View>
        );
    }
    return (
        <View style={[styles.steppers, isSideBySide && styles.row, { gap }]}>
            {names.map((name) => (
                <SetpointStepper
                    key={name}
                    snapshot={snapshot}
                    name={name}
                    unit={unit}
                    tint={hasThresholds ? getThresholdColor(name, theme) : undefined}
                    width={stepperWidth}
                    height={height}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    steppers: { alignSelf: 'center' },
    row: { flexDirection: 'row' },
    range: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
