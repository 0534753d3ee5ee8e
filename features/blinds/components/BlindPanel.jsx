import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/controls/IconButton';
import DeviceNotice from '../../../components/feedback/DeviceNotice';
import Notice from '../../../components/feedback/Notice';
import Sheet from '../../../components/overlay/Sheet';
import useFormFactor from '../../../hooks/useFormFactor';
import { getText } from '../../../utils/i18n';
import useBlind from '../hooks/useBlind';
import { describeCondition } from '../utils/blindState';
import AxisSlider from './AxisSlider';
import BlindDrawing from './BlindDrawing';
import PositionSurface from './PositionSurface';

const DRAWING_WIDTHS = { tablet: 380, phone: 250 };
const DRAWING_HEIGHT = 220;

export default function BlindPanel({ id, title, config, onClose }) {
    const drawingWidth = DRAWING_WIDTHS[useFormFactor()];
    const control = useBlind(id, config);
    const { device, snapshots, blind, isUnreachable, moveAxis, stopMovement } = control;
    const conditionText = describeCondition(blind);
    const subtitle = [device?.roomName, conditionText].filter(Boolean).join(' · ');
    const buttons = [
        { action: 'open', icon: 'arrow-up', onPress: () => moveAxis('position', 100) },
        { action: 'stop', icon: 'stop', onPress: stopMovement },
        { action: 'close', icon: 'arrow-down', onPress: () => moveAxis('position', 0) },
    ];

    return (
        <Sheet title={title} subtitle={subtitle} maxWidth={500} onClose={onClose}>
            <DeviceNotice snapshots={snapshots} />
            {blind.isBlocked && <Notice severity="warning" message={getText('blinds.blockedHint')} />}
            <View style={styles.window}>
                <PositionSurface control={control} axis="vertical" length={DRAWING_HEIGHT}>
                    <BlindDrawing blind={blind} width={drawingWidth} height={DRAWING_HEIGHT} />
                </PositionSurface>
                {blind.position?.isWritable && (
                    <View style={styles.buttons}>
                        {buttons.map(({ action, ...buttonProps }) => (
                            <IconButton
                                key={action}
                                label={getText(`blinds.actions.${action}`)}
                                size={64}
                                isDisabled={isUnreachable}
                                {...buttonProps}
                            />
                        ))}
                    </View>
                )}
            </View>
            {blind.position && <AxisSlider control={control} axisName="position" />}
            {blind.tilt && <AxisSlider control={control} axisName="tilt" />}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    window: { flexDirection: 'row', justifyContent: 'center', gap: 16 },
    buttons: { justifyContent: 'space-between' },
});
