import { ScrollView, StyleSheet } from 'react-native';

import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import { useServices } from '../../../services/ServicesContext';
import { getText } from '../../../utils/i18n';
import { openProtectedSheet } from '../../pin/protectedSheets';
import { updateCamera } from '../cameraRecords';
import { openCameraForm } from '../navigation';
import { confirmCertificate } from '../utils/feedProblems';

function editCamera(camera) {
    openProtectedSheet('settings', () => openCameraForm({ camera }));
}

function reviewCertificate(camera, certificateFingerprint) {
    openProtectedSheet('settings', async () => {
        if (await confirmCertificate(certificateFingerprint)) {
            updateCamera(camera.id, { certificateFingerprint });
        }
    });
}

/** Fills the picture's area with what went wrong and the buttons that resolve it. */
export default function FeedProblem({ problem, camera, feed }) {
    const { systemSettings } = useServices();

    const buttonsByAction = {
        retry: { label: getText('common.retry'), onPress: feed.retry },
        edit: camera && { label: getText('cameraForm.editTitle'), onPress: () => editCamera(camera) },
        trust: {
            label: getText('camera.reviewCertificate'),
            onPress: () => reviewCertificate(camera, feed.certificateFingerprint),
        },
        settings: { label: getText('common.openSettings'), onPress: systemSettings.openAppSettings },
    };
    const buttons = problem.actions.map((action) => buttonsByAction[action]).filter(Boolean);

    return (
        <ScrollView contentContainerStyle={styles.content}>
            <EmptyState icon={problem.icon} title={problem.title} message={problem.advice}>
                {buttons.map((button, index) => (
                    <Button key={button.label} variant={index === 0 ? 'primary' : 'secondary'} {...button} />
                ))}
            </EmptyState>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
});
