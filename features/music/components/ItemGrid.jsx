import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useQuery } from '@tanstack/react-query';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import EmptyState from '../../../components/feedback/EmptyState';
import Notice from '../../../components/feedback/Notice';
import useTheme from '../../../hooks/useTheme';
import { useServices } from '../../../services/ServicesContext';
import { getText } from '../../../utils/i18n';
import { queryClient } from '../../../utils/queryClient';
import { createItemsQuery } from '../musicQueries';
import ItemCard from './ItemCard';

const TARGET_CARD_SIZE = 136;
const GAP = 14;

/** The items of `section` in a scrolling grid that is `width` points wide. */
export default function ItemGrid({ section, player, width }) {
    const theme = useTheme();
    const insets = useSafeAreaInsets();
    const { music } = useServices();
    const { data: items, isPending, isError, refetch } = useQuery(createItemsQuery(music, section), queryClient);
    const columnCount = Math.round(width / TARGET_CARD_SIZE);
    const cardSize = (width + GAP) / columnCount - GAP;

    function renderEmptyState() {
        if (isPending) {
            return <ActivityIndicator aria-label={getText('common.loading')} color={theme.textSecondary} />;
        }
        if (isError) {
            return (
                <Notice
                    severity="error"
                    message={getText('music.loadFailed')}
                    actionLabel={getText('common.retry')}
                    onAction={() => refetch()}
                />
            );
        }
        return (
            <EmptyState
                icon="playlist-music"
                title={getText(`music.empty.${section}`)}
                message={getText('music.empty.hint')}
            />
        );
    }

    return (
        <BottomSheetFlatList
            key={columnCount}
            data={items}
            numColumns={columnCount}
            keyExtractor={(item) => item.id}
            renderItem={({ item }) => (
                <ItemCard item={item} player={player} size={cardSize} titleLineCount={2} hasSubtitle />
            )}
            initialNumToRender={4}
            windowSize={5}
            columnWrapperStyle={styles.row}
            contentContainerStyle={[styles.grid, { width, paddingBottom: insets.bottom + 24 }]}
            ListEmptyComponent={renderEmptyState()}
        />
    );
}

const styles = StyleSheet.create({
    grid: { alignSelf: 'center' },
    row: { paddingBottom: GAP, gap: GAP },
});
