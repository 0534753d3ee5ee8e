import { FlatList, StyleSheet } from 'react-native';

import { listTiles } from '../../../stores/configQueries';
import { useConfigStore } from '../../../stores/configStore';
import { useHomeStore } from '../../../stores/homeStore';
import LockControls from '../../locks/components/LockControls';
import { listDoorLocks } from '../doorbellRules';

export default function DoorLockList({ doorbell, style }) {
    const devices = useHomeStore((state) => state.devices);
    const layouts = useConfigStore((config) => config.layouts);
    const locks = listDoorLocks(devices, listTiles({ layouts }), doorbell);

    if (locks.length === 0) {
        return null;
    }
    return (
        <FlatList
            data={locks}
            keyExtractor={(lock) => lock.id}
            renderItem={({ item }) => <LockControls deviceId={item.id} />}
            initialNumToRender={5}
            windowSize={3}
            style={style}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', padding: 16, gap: 12 },
});
