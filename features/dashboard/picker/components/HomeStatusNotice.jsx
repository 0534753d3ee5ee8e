import { StyleSheet, View } from 'react-native';

import Notice from '../../../../components/feedback/Notice';
import { useServices } from '../../../../services/ServicesContext';
import { requestHomeAccess, useHomeStore } from '../../../../stores/homeStore';
import { getText } from '../../../../utils/i18n';

/** Explains why the home's devices are missing from the list, and offers the remedy. */
export default function HomeStatusNotice() {
    const { systemSettings } = useServices();
    const status = useHomeStore((state) => state.status);
    const actionsByStatus = {
        notRequested: { actionLabel: getText('picker.allowAccess'), onAction: requestHomeAccess },
        denied: { actionLabel: getText('common.openSettings'), onAction: () => systemSettings.openAppSettings() },
    };

    if (status === 'ready') {
        return null;
    }
    return (
        <View style={styles.container}>
            <Notice message={getText(`picker.homeStatus.${status}`)} {...actionsByStatus[status]} />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { paddingBottom: 10 },
});
