import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconButton from '../../../components/controls/IconButton';
import useTheme from '../../../hooks/useTheme';
import { useHomeStore } from '../../../stores/homeStore';
import { getText } from '../../../utils/i18n';
import LiveCamerasButton from '../../cameras/components/LiveCamerasButton';
import { enterEditMode } from '../editing/editActions';
import usePageRoomNames from '../hooks/usePageRoomNames';

export default function DashboardHeader({ layout, isPhone }) {
    const theme = useTheme();
    const homeName = useHomeStore((state) => state.homeName);
    const roomNames = usePageRoomNames(layout);
    const buttonColors = { color: theme.textSecondary, backgroundColor: 'transparent' };

    return (
        <>
            <View style={styles.titles}>
                <AppText role="heading" variant="title" size={20} numberOfLines={1} style={styles.title}>
                    {homeName || getText('dashboard.defaultTitle')}
                </AppText>
                {!isPhone && (
                    <AppText isSecondary numberOfLines={1} style={styles.rooms}>
                        {roomNames.join('  ·  ')}
                    </AppText>
                )}
            </View>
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
    titles: { flex: 1, paddingLeft: 4, flexDirection: 'row', alignItems: 'baseline', gap: 16 },
    title: { flexShrink: 1 },
    rooms: { flex: 1 },
});
