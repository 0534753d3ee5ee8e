import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Touchable from '../../../components/controls/Touchable';
import Icon from '../../../components/Icon';
import useTheme from '../../../hooks/useTheme';
import { getSnapshot, writeValues } from '../../../stores/deviceStore';
import { applyAlpha } from '../../../utils/color';
import { playLightHaptic } from '../../../utils/haptics';
import { getText } from '../../../utils/i18n';
import { fitFontSize } from '../../../utils/textFit';
import { formatSetpoint } from '../utils/climateText';
import { planSetpointStep } from '../utils/setpoints';

const BUTTONS = [
    { direction: -1, icon: 'minus', action: 'lower', alignItems: 'flex-start' },
    { direction: 1, icon: 'plus', action: 'raise', alignItems: 'flex-end' },
];

/** The − / + pill of the setpoint `name`. In a narrow pill the buttons extend beneath the text to stay 44 points wide. */
export default function SetpointStepper({ snapshot, name, unit, tint, width, height }) {
    const theme = useTheme();
    const label = getText(`climate.setpoints.${name}.label`);
    const valueText = formatSetpoint(snapshot, name, unit);
    const iconAreaWidth = Math.min(height, width * 0.26);
    const iconSize = Math.round(Math.min(height * 0.5, iconAreaWidth * 0.68));
    const textWidth = width - 2 * iconAreaWidth;

    function stepTarget(direction) {
        // A second tap can arrive before the first has rendered, so the step starts from the store's value.
        const values = planSetpointStep(getSnapshot(snapshot.id), name, direction, unit);
        if (values) {
            writeValues(snapshot.id, values);
            playLightHaptic();
        }
    }

    return (
        <View
            style={[
                styles.pill,
                {
                    width,
                    height,
                    borderRadius: height / 2,
                    backgroundColor: tint ? applyAlpha(tint, 0.16) : theme.fill,
                },
            ]}
        >
            <View accessible style={[styles.readout, { left: iconAreaWidth / 2, width: width - iconAreaWidth }]}>
                <AppText
                    size={fitFontSize(label, textWidth, Math.max(11, height * 0.2))}
                    isSecondary
                    numberOfLines={1}
                    allowFontScaling={false}
                    style={styles.label}
                >
                    {label}
                </AppText>
                <AppText
                    size={fitFontSize(valueText, textWidth, height * 0.44)}
                    weight="bold"
                    isNumeric
                    allowFontScaling={false}
                >
                    {valueText}
                </AppText>
            </View>
            {BUTTONS.map(({ direction, icon, action, alignItems }) => (
                <Touchable
                    key={action}
                    label={getText(`climate.setpoints.${name}.${action}`)}
                    isDisabled={snapshot.status === 'unreachable' || !planSetpointStep(snapshot, name, direction, unit)}
                    onPress={() => stepTarget(direction)}
                    style={[
                        styles.button,
                        {
                            width: Math.max(height, width * 0.35),
                            alignItems,
                            paddingHorizontal: (iconAreaWidth - iconSize) * 0.65,
                        },
                    ]}
                >
                    <Icon name={icon} size={iconSize} />
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    pill: { flexDirection: 'row', justifyContent: 'space-between' },
    button: { justifyContent: 'center' },
    readout: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'none',
    },
    label: { marginBottom: -2 },
});
