import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../../../components/controls/Button';
import SearchField from '../../../../components/controls/SearchField';
import Sheet from '../../../../components/overlay/Sheet';
import useFormFactor from '../../../../hooks/useFormFactor';
import { useServices } from '../../../../services/ServicesContext';
import { listTiles } from '../../../../stores/configQueries';
import { resolveDeviceId, useHomeStore } from '../../../../stores/homeStore';
import { getText } from '../../../../utils/i18n';
import { requirePremiumForKind } from '../../../premium/requirePremium';
import { canUse } from '../../../premium/utils/gate';
import { tileDefinitions } from '../../../tileDefinitions';
import { useEditStore } from '../../editing/editStore';
import useUsage from '../../hooks/useUsage';
import { tileViews } from '../../tileViews';
import { addOption, isOptionAllowed } from '../addOption';
import {
    getEmptyReason,
    listKindOptions,
    listSourceOptions,
    omitPlacedOptions,
    searchOptions,
    sortByRoom,
} from '../pickerOptions';
import CategoryTabs from './CategoryTabs';
import OptionList from './OptionList';

/** Adds tiles to the draft, and stays open so that several can be added in a row. A search covers every category. */
export default function TilePickerSheet({ onClose }) {
    const services = useServices();
    const isPhone = useFormFactor() === 'phone';
    const draft = useEditStore((state) => state.draft);
    const usage = useUsage(draft);
    const devices = useHomeStore((state) => state.devices);
    const hasHome = useHomeStore((state) => state.status === 'ready');
    const tiles = listTiles({ layouts: [draft] });
    const [initialTileCount] = useState(tiles.length);
    // The rows follow the tiles and cameras as of the last change of filter, so adding a tile does not move them.
    const records = { placedTiles: tiles, cameras: usage.cameras };
    const [filter, setFilter] = useState({ category: tileDefinitions[0].category, query: '', ...records });
    const { category, query, placedTiles, cameras } = useDeferredValue(filter);
    const updateFilter = (patch) => setFilter({ ...filter, ...patch, ...records });

    const isSearching = query.trim() !== '';
    const definitions = tileDefinitions.filter(({ requiresHome }) => hasHome || !requiresHome);
    const shownDefinitions = definitions.filter((definition) => isSearching || definition.category === category);
    const allOptions = shownDefinitions.flatMap((definition) => [
        ...listKindOptions(definition, tileViews[definition.kind]),
        ...listSourceOptions(definition, { devices, cameras }),
    ]);
    const unplacedOptions = omitPlacedOptions(allOptions, placedTiles, resolveDeviceId);
    const options = sortByRoom(isSearching ? searchOptions(unplacedOptions, query) : unplacedOptions);
    const restrictedDefinition = shownDefinitions.find(
        ({ kind }) => !canUse(usage, kind) && options.some((option) => option.kind === kind),
    );
    const addedCount = tiles.length - initialTileCount;
    const closePicker = () => onClose(addedCount);
    const showTilesButton = addedCount > 0 && (
        <Button
            isCompact
            variant="primary"
            label={getText('picker.showAdded', { count: addedCount })}
            onPress={closePicker}
        />
    );
    const premiumButton = restrictedDefinition && (
        <Button
            icon="crown-outline"
            label={getText(restrictedDefinition.requiresPremium ? 'status.premiumRequired' : 'picker.limitReached')}
            onPress={() => requirePremiumForKind(restrictedDefinition.kind)}
        />
    );

    return (
        <Sheet title={getText('picker.title')} action={showTilesButton} maxWidth={820} hasOwnList onClose={closePicker}>
            <View style={[styles.body, !isPhone && styles.columns]}>
                <CategoryTabs
                    definitions={definitions}
                    selectedCategory={isSearching ? null : filter.category}
                    isPhone={isPhone}
                    onSelect={(nextCategory) => updateFilter({ category: nextCategory, query: '' })}
                />
                <View style={styles.results}>
                    <SearchField
                        label={getText('picker.search')}
                        query={filter.query}
                        onChange={(nextQuery) => updateFilter({ query: nextQuery })}
                    />
                    <OptionList
                        key={category}
                        options={options}
                        footer={premiumButton}
                        emptyReason={getEmptyReason(allOptions, query)}
                        showsKinds={shownDefinitions.length > 1}
                        getStatus={(option) => (isOptionAllowed(usage, option) ? 'available' : 'restricted')}
                        onChoose={(option) => addOption(option, usage, services)}
                    />
                </View>
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    body: { flex: 1 },
    columns: { flexDirection: 'row' },
    results: { flex: 1, paddingHorizontal: 20, gap: 10 },
});
