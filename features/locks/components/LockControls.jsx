import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconChip from '../../../components/IconChip';
import { CARD_RADIUS } from '../../../constants/metrics';
import useDevice from '../../../hooks/useDevice';
import useTheme from '../../../hooks/useTheme';
import { findTileConfig } from '../../../stores/findTileConfig';
import CommandErrorNotice from '../../access/components/CommandErrorNotice';
import useDeviceName from '../../access/hooks/useDeviceName';
import { getStateAppearance } from '../../access/utils/stateAppearance';
import definition from '../definition';
import useLockState from '../hooks/useLockState';
import LockActions from './LockActions';

/** A card with the name, state and actions of one lock or gate. It takes its parent's width, from 240 points up. */
export default function LockControls({ deviceId, style }) {
    const theme = useTheme();
    const snapshot = useDevice(deviceId);
    const { latchAccessoryId } = findTileConfig(definition, snapshot.device);
    const name = useDeviceName(snapshot);
    const state = useLockState(snapshot);
    const { icon, color, isActive, valueColor } = getStateAppearance(state, theme);

    return (
        <View
            role="group"
            aria-label={name}
            style={[styles.card, { backgroundColor: theme.sheet, borderColor: theme.border }, style]}
        >
            <View style={styles.header}>
                <IconChip icon={icon} size={44} color={color} isActive={isActive} />
                <View style={styles.titles}>
                    <AppText variant="heading" numberOfLines={2}>
                        {name}
                    </AppText>
                    <AppText role="status" variant="label" isSecondary color={valueColor}>
                        {state.text}
                    </AppText>
                </View>
            </View>
            <LockActions snapshot={snapshot} latchId={latchAccessoryId} isCompact />
            <CommandErrorNotice snapshot={snapshot} />
        </View>
    );
}

const styles = StyleSheet.create({
    card: { padding: 14, borderRadius: CARD_RADIUS, borderWidth: 1, gap: 12 },
    header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    titles: { flex: 1 },
});
