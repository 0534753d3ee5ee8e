import { ScrollView, StyleSheet } from 'react-native';

import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import { useHomeStore } from '../../../stores/homeStore';
import { getText } from '../../../utils/i18n';
import { buildFromHome } from '../autoLayout/buildFromHome';
import { enterEditMode } from '../editing/editActions';
import { discardDraft, getDraft } from '../editing/editStore';
import { openTilePicker } from '../openSheets';

async function addFirstTile(layout) {
    if (!(await enterEditMode(layout))) {
        return;
    }
    if ((await openTilePicker()) === 0 && getDraft() === layout) {
        discardDraft();
    }
}

export default function EmptyDashboard({ layout }) {
    const isHomeLoading = useHomeStore((state) => state.status === 'loading');

    return (
        <ScrollView contentContainerStyle={styles.content}>
            <EmptyState
                icon="view-dashboard-outline"
                title={getText('dashboard.emptyTitle')}
                message={getText('dashboard.emptyMessage')}
            >
                <Button
                    variant="primary"
                    icon="plus"
                    label={getText('dashboard.addFirstTile')}
                    onPress={() => addFirstTile(layout)}
                />
                <Button
                    icon="auto-fix"
                    label={getText('dashboard.buildFromHome')}
                    isBusy={isHomeLoading}
                    onPress={() => buildFromHome(layout)}
                />
            </EmptyState>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingBottom: 60 },
});
