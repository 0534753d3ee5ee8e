import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/controls/IconButton';
import Slider from '../../../components/controls/Slider';
import useTheme from '../../../hooks/useTheme';
import { getText } from '../../../utils/i18n';
import { findAdjacentPercent, formatAxis } from '../utils/blindState';

const BUTTON_SIZE = 52;
const BUTTONS = [
    { direction: -1, icon: 'minus', action: 'decrease' },
    { direction: 1, icon: 'plus', action: 'increase' },
];

/** The slider of one axis of the blind of `control` (see useBlind), with buttons that move it by one percent. */
export default function AxisSlider({ control, axisName }) {
    const theme = useTheme();
    const { blind, isUnreachable, previewAxis, moveAxis } = control;
    const axis = blind[axisName];
    const isDisabled = !axis.isWritable || isUnreachable;

    return (
        <View style={styles.row}>
            <View style={styles.slider}>
                <Slider
                    label={getText(`blinds.${axisName}.label`)}
                    value={axis.percent}
                    valueText={axis.percent === undefined ? getText('status.unknown') : formatAxis(axis)}
                    color={theme.tones.blue}
                    isDisabled={isDisabled}
                    onChange={(percent) => previewAxis(axisName, percent)}
                    onChangeEnd={(percent) => moveAxis(axisName, percent)}
                />
            </View>
            {BUTTONS.map(({ direction, icon, action }) => {
                const percent = findAdjacentPercent(axis, direction);
                return (
                    <IconButton
                        key={action}
                        icon={icon}
                        label={getText(`blinds.${axisName}.${action}`)}
                        size={BUTTON_SIZE}
                        isDisabled={isDisabled || percent === null}
                        onPress={() => moveAxis(axisName, percent)}
                    />
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
    slider: { flex: 1 },
});
