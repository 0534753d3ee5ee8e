import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHomeStore } from '../../stores/homeStore';
import { getText } from '../../utils/i18n';
import { filterByQuery } from '../../utils/textSearch';
import SearchField from '../controls/SearchField';
import EmptyState from '../feedback/EmptyState';
import ListRow from '../list/ListRow';
import ListSection from '../list/ListSection';
import Sheet from './Sheet';

/** Lists, by room, the home's devices that pass `acceptsDevice`, and closes with the id of the chosen one. */
export default function DevicePickerSheet({ title, acceptsDevice, getDeviceIcon, onClose }) {
    const insets = useSafeAreaInsets();
    const [query, setQuery] = useState('');
    const devices = useHomeStore((home) => home.devices).filter(acceptsDevice);
    const matches = sortBy(
        filterByQuery(devices, query, ({ name, roomName }) => `${name} ${roomName}`),
        [({ roomName }) => !roomName, 'roomName', 'name'],
    );

    function renderRoom({ item: [roomName, roomDevices] }) {
        return (
            <ListSection title={roomName}>
                {roomDevices.map((device) => (
                    <ListRow
                        key={device.id}
                        icon={getDeviceIcon(device)}
                        title={device.name}
                        subtitle={device.accessoryName === device.name ? undefined : device.accessoryName}
                        onPress={() => onClose(device.id)}
                    />
                ))}
            </ListSection>
        );
    }

    if (devices.length === 0) {
        return (
            <Sheet title={title} onClose={onClose}>
                <EmptyState
                    icon="home-search"
                    title={getText('access.noDevices')}
                    message={getText('access.noDevicesHint')}
                />
            </Sheet>
        );
    }
    return (
        <Sheet title={title} hasOwnList onClose={onClose}>
            <SearchField label={getText('access.search')} query={query} onChange={setQuery} style={styles.search} />
            <BottomSheetFlatList
                data={Object.entries(groupBy(matches, 'roomName'))}
                keyExtractor={([roomName]) => roomName}
                renderItem={renderRoom}
                ListEmptyComponent={<EmptyState icon="magnify" title={getText('access.noMatches')} />}
                automaticallyAdjustKeyboardInsets
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + 24 }]}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    search: { paddingHorizontal: 20, paddingBottom: 14 },
    list: { paddingHorizontal: 20, gap: 20 },
});
