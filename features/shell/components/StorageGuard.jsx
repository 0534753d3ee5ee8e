import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Notice from '../../../components/feedback/Notice';
import { CONTROL_RADIUS, MAX_CONTENT_WIDTH } from '../../../constants/metrics';
import useTheme from '../../../hooks/useTheme';
import { saveAllStores } from '../../../stores/createPersistedStore';
import { setLoadProblem, useStorageStatusStore } from '../../../stores/storageStatusStore';
import { getText } from '../../../utils/i18n';
import UnreadableConfigScreen from './UnreadableConfigScreen';

/** Tells the owner about storage problems, and withholds the screens while the configuration is unreadable. */
export default function StorageGuard({ children }) {
    const theme = useTheme();
    const insets = useSafeAreaInsets();
    const { loadProblem, unsavedKeys } = useStorageStatusStore();

    if (loadProblem === 'unreadable' || loadProblem === 'newerVersion') {
        return <UnreadableConfigScreen problem={loadProblem} />;
    }
    return (
        <>
            {children}
            <View style={[styles.container, { bottom: insets.bottom + 16 }]}>
                {loadProblem === 'recovered' && (
                    <View style={[styles.notice, { backgroundColor: theme.sheet }]}>
                        <Notice
                            severity="warning"
                            message={getText('storage.recovered')}
                            actionLabel={getText('common.ok')}
                            onAction={() => setLoadProblem(null)}
                        />
                    </View>
                )}
                {unsavedKeys.length > 0 && (
                    <View style={[styles.notice, { backgroundColor: theme.sheet }]}>
                        <Notice
                            severity="error"
                            message={getText('storage.saveFailed')}
                            actionLabel={getText('common.retry')}
                            onAction={saveAllStores}
                        />
                    </View>
                )}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    container: { position: 'absolute', left: 16, right: 16, alignItems: 'center', gap: 8, pointerEvents: 'box-none' },
    notice: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, borderRadius: CONTROL_RADIUS },
});
