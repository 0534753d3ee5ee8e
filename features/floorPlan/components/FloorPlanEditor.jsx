import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../../../components/controls/Button';
import TextField from '../../../components/controls/TextField';
import Notice from '../../../components/feedback/Notice';
import { confirmDiscard } from '../../../components/overlay/confirmAction';
import Screen from '../../../components/screen/Screen';
import { MAX_NAME_LENGTH } from '../../../constants/metrics';
import useFormFactor from '../../../hooks/useFormFactor';
import { useServices } from '../../../services/ServicesContext';
import { getText } from '../../../utils/i18n';
import { pickPinDevice, pickPlanImage } from '../pickers';
import { addPin, MAX_PIN_COUNT, movePin } from '../utils/pinLayout';
import EditablePlan from './EditablePlan';
import PinInspector from './PinInspector';
import PlanViewport from './PlanViewport';

/** An overlay that edits a copy of `floorPlan`, and closes with that copy on Save. */
export default function FloorPlanEditor({ floorPlan, onClose }) {
    const { images } = useServices();
    const insets = useSafeAreaInsets();
    const isTablet = useFormFactor() === 'tablet';
    const [draft, setDraft] = useState(floorPlan);
    const [selectedIndex, setSelectedIndex] = useState(null);
    const { pins } = draft;
    const isFull = pins.length >= MAX_PIN_COUNT;
    const updateDraft = (patch) => setDraft((current) => ({ ...current, ...patch }));
    const saveDraft = () => onClose({ ...draft, name: draft.name.trim() || floorPlan.name });

    function changePins(nextPins, nextSelectedIndex) {
        updateDraft({ pins: nextPins });
        setSelectedIndex(nextSelectedIndex);
    }

    async function addDevice() {
        const accessoryId = await pickPinDevice(getText('floorPlan.addDevice'), pins);
        if (accessoryId) {
            changePins(addPin(pins, accessoryId), pins.length);
        }
    }

    async function dismissEditor() {
        if (isEqual(draft, floorPlan) || (await confirmDiscard())) {
            onClose();
        }
    }

    const renderPlan = (size) => (
        <EditablePlan
            floorPlan={draft}
            size={size}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
            onMove={(index, position) => changePins(movePin(pins, index, position), index)}
        />
    );

    return (
        <View
            role="dialog"
            aria-label={getText('floorPlan.edit')}
            collapsable={false}
            onAccessibilityEscape={dismissEditor}
            style={styles.fill}
        >
            <Screen
                title={getText('floorPlan.edit')}
                action={<Button isCompact variant="primary" label={getText('common.save')} onPress={saveDraft} />}
                hasOwnLayout
                onBack={dismissEditor}
            >
                <View style={[styles.fill, isTablet && styles.row]}>
                    <PlanViewport aspectRatio={draft.aspectRatio} renderPlan={renderPlan} />
                    <ScrollView
                        automaticallyAdjustKeyboardInsets
                        keyboardShouldPersistTaps="handled"
                        style={isTablet ? styles.sidebar : styles.fill}
                        contentContainerStyle={[styles.controls, { paddingBottom: insets.bottom + 16 }]}
                    >
                        <Button
                            icon="plus"
                            label={getText('floorPlan.addDevice')}
                            isDisabled={isFull}
                            onPress={addDevice}
                        />
                        {isFull && <Notice message={getText('floorPlan.pinLimit', { limit: MAX_PIN_COUNT })} />}
                        {selectedIndex === null ? (
                            <Notice
                                message={getText(pins.length === 0 ? 'floorPlan.emptyHint' : 'floorPlan.selectHint')}
                            />
                        ) : (
                            <PinInspector pins={pins} index={selectedIndex} onChange={changePins} />
                        )}
                        <TextField
                            label={getText('floorPlan.name')}
                            value={draft.name}
                            placeholder={floorPlan.name}
                            maxLength={MAX_NAME_LENGTH}
                            returnKeyType="done"
                            onChangeText={(name) => updateDraft({ name })}
                        />
                        <Button
                            icon="image-edit-outline"
                            label={getText('floorPlan.replaceImage')}
                            onPress={async () => updateDraft(await pickPlanImage(images))}
                        />
                    </ScrollView>
                </View>
            </Screen>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    row: { flexDirection: 'row' },
    sidebar: { flexGrow: 0, width: 320 },
    controls: { paddingHorizontal: 16, paddingTop: 8, gap: 16 },
});
