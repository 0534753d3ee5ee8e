import { StyleSheet, View } from 'react-native';

import Button from '../../../components/controls/Button';
import { getText } from '../../../utils/i18n';
import usePendingCommand from '../../access/hooks/usePendingCommand';
import { performLockAction } from '../lockCommands';
import { canPerformAction, listLockActions } from '../utils/lockState';
import OpenDoorButton from './OpenDoorButton';

/** The separate actions of a lock or gate. Each keeps its position, so a second tap never lands on the opposite one. */
export default function LockActions({ snapshot, latchId, isCompact = false }) {
    const { isSending, characteristic, pendingValue } = usePendingCommand(snapshot);
    // A sheet has a Close button of its own, from which a screen reader must tell this one apart.
    const closeLabelProps = { 'aria-label': getText('locks.closeGate', { name: snapshot.device?.name ?? '' }) };

    return (
        <View style={styles.container}>
            <View style={styles.buttons}>
                {listLockActions(snapshot.device).map((action) => (
                    <Button
                        key={action.name}
                        label={getText(`locks.actions.${action.name}`)}
                        {...(action.name === 'close' && closeLabelProps)}
                        icon={isCompact ? undefined : action.icon}
                        isCompact={isCompact}
                        isBusy={characteristic === action.characteristic && pendingValue === action.value}
                        isDisabled={isSending || !canPerformAction(snapshot, action)}
                        onPress={() => performLockAction(snapshot.id, action)}
                        style={[styles.button, isCompact ? styles.compactButton : styles.largeButton]}
                    />
                ))}
            </View>
            {latchId ? <OpenDoorButton latchId={latchId} isCompact={isCompact} /> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: 10 },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    button: { flexGrow: 1, flexBasis: '40%' },
    compactButton: { paddingHorizontal: 8 },
    largeButton: { minHeight: 64, borderRadius: 32 },
});
