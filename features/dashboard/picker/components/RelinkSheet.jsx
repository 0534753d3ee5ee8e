import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import SearchField from '../../../../components/controls/SearchField';
import Sheet from '../../../../components/overlay/Sheet';
import useFormFactor from '../../../../hooks/useFormFactor';
import useTileTitle from '../../../../hooks/useTileTitle';
import { findLayout, listTiles } from '../../../../stores/configQueries';
import { useConfigStore } from '../../../../stores/configStore';
import { resolveDeviceId, useHomeStore } from '../../../../stores/homeStore';
import { getText } from '../../../../utils/i18n';
import { getTileDefinition } from '../../../tileDefinitions';
import { findTile, updateTile } from '../../layout/layoutEdits';
import { saveLayout } from '../../saveLayouts';
import { getEmptyReason, listSourceOptions, omitPlacedOptions, searchOptions, sortByRoom } from '../pickerOptions';
import OptionList from './OptionList';

/** Points a "Not found" `tile`, and its copy in a separate layout, at another device. */
export default function RelinkSheet({ tile, onClose }) {
    const formFactor = useFormFactor();
    const config = useConfigStore();
    const devices = useHomeStore((state) => state.devices);
    const title = useTileTitle(tile);
    const [query, setQuery] = useState('');
    const allOptions = listSourceOptions(getTileDefinition(tile.kind), { devices, cameras: config.cameras });
    const placedTiles = listTiles({ layouts: [findLayout(config, formFactor)] });
    const unplacedOptions = omitPlacedOptions(allOptions, placedTiles, resolveDeviceId);

    function relinkTile({ fields }) {
        // A camera tile prefers its `cameraId`, so the id of a deleted camera must not outlive the relink.
        const patch = tile.config.cameraId ? { config: { cameraId: null }, ...fields } : fields;
        config.layouts
            .filter((layout) => findTile(layout, tile.id))
            .forEach((layout) => saveLayout(updateTile(layout, tile.id, patch)));
        onClose();
    }

    return (
        <Sheet
            title={getText('status.relink')}
            subtitle={getText('picker.relinkHint', { title })}
            hasOwnList
            onClose={onClose}
        >
            <View style={styles.body}>
                <SearchField label={getText('picker.search')} query={query} onChange={setQuery} />
                <OptionList
                    options={sortByRoom(searchOptions(unplacedOptions, query))}
                    emptyReason={getEmptyReason(allOptions, query)}
                    getStatus={() => 'linkable'}
                    onChoose={relinkTile}
                />
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    body: { flex: 1, paddingHorizontal: 20, gap: 10 },
});
