import { useState } from 'react';

import TextField from '../../components/controls/TextField';
import ListRow from '../../components/list/ListRow';
import ListSection from '../../components/list/ListSection';
import Sheet from '../../components/overlay/Sheet';
import { useHomeStore } from '../../stores/homeStore';
import { openOverlay } from '../../stores/overlayStore';
import { filterByQuery } from '../../utils/textSearch';
import DeviceSheet from './DeviceSheet';

const MAX_ROW_COUNT = 80;

export default function DeviceListSheet({ controls, onClose }) {
    const [searchText, setSearchText] = useState('');
    const devices = useHomeStore((state) => state.devices);
    const matches = filterByQuery(
        devices.filter(({ type }) => type !== 'group'),
        searchText,
        ({ id, name, roomName, type }) => `${id} ${name} ${roomName} ${type}`,
    );
    const shownDevices = matches.slice(0, MAX_ROW_COUNT);

    return (
        <Sheet title="Values and faults" isFullHeight onClose={onClose}>
            <TextField label="Name, room, type or id" value={searchText} onChangeText={setSearchText} />
            <ListSection footer={`Showing ${shownDevices.length} of ${matches.length}`}>
                {shownDevices.map(({ id, name, roomName, type }) => (
                    <ListRow
                        key={id}
                        title={name}
                        subtitle={roomName}
                        value={type}
                        onPress={() => openOverlay(DeviceSheet, { deviceId: id, controls })}
                    />
                ))}
            </ListSection>
        </Sheet>
    );
}
