import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { CONTROL_RADIUS } from '../../../constants/metrics';
import useDevices from '../../../hooks/useDevices';
import useTheme from '../../../hooks/useTheme';
import { getContrastingColor } from '../../../utils/color';
import { getText } from '../../../utils/i18n';

/** Names the device, among those of `pins` and of their groups, whose last write was refused or failed. */
export default function PinFailure({ pins }) {
    const { tones } = useTheme();
    const snapshots = useDevices(pins.map((pin) => pin.accessoryId));
    const memberSnapshots = useDevices(snapshots.flatMap(({ device }) => device?.memberIds ?? []));
    const failed = [...snapshots, ...memberSnapshots].find((snapshot) => snapshot.error);
    if (!failed) {
        return null;
    }
    return (
        <View style={[styles.banner, { backgroundColor: tones.red }]}>
            <AppText role="alert" size={13} weight="bold" color={getContrastingColor(tones.red)}>
                {getText('floorPlan.pinState', { name: failed.device.name, state: getText(`status.${failed.error}`) })}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        position: 'absolute',
        top: 0,
        alignSelf: 'center',
        paddingHorizontal: 12,
        paddingVertical: 6,
        borderRadius: CONTROL_RADIUS,
        pointerEvents: 'none',
    },
});
