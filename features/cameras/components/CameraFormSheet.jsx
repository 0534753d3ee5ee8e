import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/controls/Button';
import TextField from '../../../components/controls/TextField';
import { confirmDeletion } from '../../../components/overlay/confirmAction';
import Sheet from '../../../components/overlay/Sheet';
import { MAX_NAME_LENGTH } from '../../../constants/metrics';
import { MAX_ADDRESS_LENGTH } from '../../../services/camera/cameraAddress';
import { openOverlay } from '../../../stores/overlayStore';
import { formatNumber } from '../../../utils/format';
import { getText } from '../../../utils/i18n';
import useCameraForm from '../hooks/useCameraForm';
import CameraTestResult from './CameraTestResult';
import DiscoverySheet from './DiscoverySheet';
import LoginFields from './LoginFields';

/** Adds an RTSP camera, or edits `camera`. Closes with the saved record. */
export default function CameraFormSheet({ camera, canDelete, onClose }) {
    const form = useCameraForm(camera, onClose);
    const scrollViewRef = useRef(null);
    const { fields, error } = form;
    const getErrorText = (field) =>
        error?.field === field
            ? getText(`cameraForm.errors.${error.code}`, { limit: formatNumber(MAX_ADDRESS_LENGTH) })
            : undefined;

    // The scroll view has its new content size one frame after the layout event.
    const revealTestResult = () => requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd());

    async function discoverCamera() {
        const found = await openOverlay(DiscoverySheet);
        if (found) {
            form.testConnection({ ...found, name: fields.name || found.name });
        }
    }

    async function deleteCamera() {
        const isConfirmed = await confirmDeletion(
            getText('cameraForm.deleteTitle', { name: fields.name }),
            getText('cameraForm.deleteMessage'),
        );
        if (isConfirmed) {
            form.deleteCamera();
        }
    }

    return (
        <Sheet
            title={getText(camera ? 'cameraForm.editTitle' : 'cameraForm.addTitle')}
            action={<Button variant="primary" isCompact label={getText('common.save')} onPress={form.submitForm} />}
            isFullHeight
            hasUnsavedChanges={form.hasChanges}
            scrollViewRef={scrollViewRef}
            onClose={onClose}
        >
            <TextField
                label={getText('cameraForm.name')}
                value={fields.name}
                placeholder={getText('kinds.camera')}
                maxLength={MAX_NAME_LENGTH}
                onChangeText={form.changeName}
            />
            <TextField
                label={getText('cameraForm.url')}
                value={fields.url}
                placeholder="rtsp://host:port/path"
                hint={getText('cameraForm.urlHint')}
                error={getErrorText('url')}
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
                onChangeText={form.changeUrl}
                onBlur={form.moveLoginFromUrl}
            />
            <LoginFields
                username={fields.username}
                password={fields.password}
                passwordError={getErrorText('password')}
                onChange={form.changeConnection}
                onSubmit={() => form.testConnection()}
            />
            <View style={styles.actions}>
                <Button
                    icon="radar"
                    label={getText('cameraForm.discover')}
                    onPress={discoverCamera}
                    style={styles.action}
                />
                <Button
                    icon="play"
                    label={getText('cameraForm.test')}
                    onPress={() => form.testConnection()}
                    style={styles.action}
                />
            </View>
            {form.testFeed && (
                <View onLayout={revealTestResult}>
                    <CameraTestResult feed={form.testFeed} onReviewCertificate={form.reviewCertificate} />
                </View>
            )}
            {canDelete && <Button variant="destructive" label={getText('cameraForm.delete')} onPress={deleteCamera} />}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', gap: 12 },
    action: { flex: 1 },
});
