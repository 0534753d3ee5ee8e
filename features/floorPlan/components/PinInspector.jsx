import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/controls/Button';
import IconButton from '../../../components/controls/IconButton';
import ListSection from '../../../components/list/ListSection';
import useDevice from '../../../hooks/useDevice';
import { getText } from '../../../utils/i18n';
import useDeviceName from '../../access/hooks/useDeviceName';
import { pickPinDevice } from '../pickers';
import { nudgePin, relinkPin, removePin } from '../utils/pinLayout';
import PinMarker from './PinMarker';

const DIRECTIONS = { left: { x: -1, y: 0 }, up: { x: 0, y: -1 }, down: { x: 0, y: 1 }, right: { x: 1, y: 0 } };

/** The actions on the pin `pins[index]`. `onChange` receives the new pins and the index to select, or null. */
export default function PinInspector({ pins, index, onChange }) {
    const { accessoryId } = pins[index];
    const snapshot = useDevice(accessoryId);
    const name = useDeviceName(snapshot);

    async function chooseReplacement() {
        const replacementId = await pickPinDevice(getText('floorPlan.relinkTitle', { name }), pins);
        if (replacementId) {
            onChange(relinkPin(pins, index, replacementId), index);
        }
    }

    return (
        <ListSection isPadded>
            <View style={styles.row}>
                <PinMarker accessoryId={accessoryId} size={40} />
                <View style={styles.titles}>
                    <AppText variant="heading" numberOfLines={2}>
                        {name}
                    </AppText>
                    <AppText variant="caption" isSecondary>
                        {getText(snapshot.status === 'notFound' ? 'status.notFound' : 'floorPlan.moveHint')}
                    </AppText>
                </View>
            </View>
            <View style={styles.row}>
                {Object.entries(DIRECTIONS).map(([directionName, direction]) => (
                    <IconButton
                        key={directionName}
                        icon={`arrow-${directionName}`}
                        label={getText(`floorPlan.move.${directionName}`)}
                        onPress={() => onChange(nudgePin(pins, index, direction), index)}
                        style={styles.button}
                    />
                ))}
            </View>
            <View style={[styles.row, styles.wrapping]}>
                <Button isCompact label={getText('status.relink')} onPress={chooseReplacement} style={styles.button} />
                <Button
                    isCompact
                    variant="destructive"
                    label={getText('floorPlan.removePin')}
                    onPress={() => onChange(removePin(pins, index), null)}
                    style={styles.button}
                />
            </View>
        </ListSection>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    wrapping: { flexWrap: 'wrap' },
    titles: { flex: 1 },
    button: { flexGrow: 1 },
});
