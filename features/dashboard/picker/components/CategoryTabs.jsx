import uniqBy from 'lodash/uniqBy';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getText } from '../../../../utils/i18n';
import FilterChip from './FilterChip';

/** The categories of `definitions`: two columns on a tablet, a row on a phone. */
export default function CategoryTabs({ definitions, selectedCategory, isPhone, onSelect }) {
    const insets = useSafeAreaInsets();

    return (
        <ScrollView
            role="tablist"
            aria-label={getText('picker.categories')}
            horizontal={isPhone}
            showsHorizontalScrollIndicator={false}
            automaticallyAdjustKeyboardInsets={!isPhone}
            keyboardShouldPersistTaps="handled"
            style={[styles.tabs, !isPhone && styles.sidebar]}
            contentContainerStyle={
                isPhone ? styles.rowContent : [styles.gridContent, { paddingBottom: insets.bottom + 16 }]
            }
        >
            {uniqBy(definitions, 'category').map(({ kind, category, icon }) => (
                <FilterChip
                    key={category}
                    icon={icon}
                    label={getText(category === kind ? `kinds.${kind}` : `picker.categoryNames.${category}`)}
                    isGridCell={!isPhone}
                    isSelected={category === selectedCategory}
                    onPress={() => onSelect(category)}
                />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    tabs: { flexGrow: 0, flexShrink: 0 },
    sidebar: { width: 240, marginLeft: 20 },
    gridContent: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
    rowContent: { paddingHorizontal: 20, paddingBottom: 10 },
});
