import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { CONTROL_RADIUS } from '../../../constants/metrics';
import useTheme from '../../../hooks/useTheme';
import { useServices } from '../../../services/ServicesContext';
import { getText } from '../../../utils/i18n';
import { queryClient } from '../../../utils/queryClient';
import { createItemsQuery } from '../musicQueries';
import { getShelfLayout, SHELF_GAP } from '../utils/musicLayout';
import ItemCard from './ItemCard';

/** Recently played items, as many as fit. */
export default function RecentShelf({ player, width, height }) {
    const theme = useTheme();
    const { music } = useServices();
    const { data: items = [], isPending, isError } = useQuery(createItemsQuery(music, 'recent'), queryClient);
    const { itemCount, size, hasTitles } = getShelfLayout(width, height);

    if (items.length === 0 && !isPending) {
        return (
            <View style={[styles.empty, { backgroundColor: theme.fill }]}>
                <AppText variant="caption" isSecondary numberOfLines={4} style={styles.emptyText}>
                    {getText(isError ? 'music.loadFailed' : 'music.empty.recent')}
                </AppText>
            </View>
        );
    }
    return (
        <View style={styles.shelf}>
            {items.slice(0, itemCount).map((item) => (
                <ItemCard key={item.id} item={item} player={player} size={size} titleLineCount={hasTitles ? 1 : 0} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    shelf: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        gap: SHELF_GAP,
        pointerEvents: 'box-none',
    },
    empty: { flex: 1, padding: 6, borderRadius: CONTROL_RADIUS, justifyContent: 'center', pointerEvents: 'none' },
    emptyText: { textAlign: 'center' },
});
