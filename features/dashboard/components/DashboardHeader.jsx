import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import useTheme from '../../../hooks/useTheme';
import { useHomeStore } from '../../../stores/homeStore';
import { getText } from '../../../utils/i18n';

export default function DashboardHeader({ onEdit }) {
    const theme = useTheme();
    const homeName = useHomeStore((state) => state.homeName);
    const buttonColors = { color: theme.textSecondary, backgroundColor: 'transparent' };

    return (
        <>
            <AppText role="heading" variant="title" size={20} numberOfLines={1} style={styles.title}>
                {homeName || getText('dashboard.defaultTitle')}
            </AppText>
            <IconButton icon="pencil-outline" label={getText('common.edit')} onPress={onEdit} {...buttonColors} />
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
