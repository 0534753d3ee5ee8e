import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import useTheme from '../../../hooks/useTheme';
import { useHomeStore } from '../../../stores/homeStore';
import { getText } from '../../../utils/i18n';
import LiveCamerasButton from '../../cameras/components/LiveCamerasButton';
import { enterEditMode } from '../editing/editActions';

export default function DashboardHeader({ layout }) {
    const theme = useTheme();
    const homeName = useHomeStore((state) => state.homeName);
    const buttonColors = { color: theme.textSecondary, backgroundColor: 'transparent' };

    return (
        <>
            <AppText role="heading" variant="title" size={20} numberOfLines={1} style={styles.title}>
                {homeName || getText('dashboard.defaultTitle')}
            </AppText>
            <LiveCamerasButton />
            <IconButton
                icon="pencil-outline"
                label={getText('common.edit')}
                onPress={() => enterEditMode(layout)}
                {...buttonColors}
            />
            <IconButton
                icon="cog-outline"
                label={getText('dashboard.settings')}
                onPress={() => router.push('/settings')}
                {...buttonColors}
            />
        </>
    );
}

const styles = StyleSheet.create({
    title: { flex: 1, paddingLeft: 4 },
});
