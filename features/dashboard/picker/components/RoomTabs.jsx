import { FlatList, StyleSheet } from 'react-native';

import { getText } from '../../../../utils/i18n';
import FilterChip from './FilterChip';

export const ALL_ROOMS = '';

export default function RoomTabs({ roomNames, selectedRoomName, onSelect }) {
    return (
        <FlatList
            role="tablist"
            aria-label={getText('picker.rooms')}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            windowSize={5}
            data={[ALL_ROOMS, ...roomNames]}
            keyExtractor={(roomName) => `room:${roomName}`}
            renderItem={({ item: roomName }) => (
                <FilterChip
                    isSubtle
                    label={roomName || getText('picker.allRooms')}
                    isSelected={roomName === selectedRoomName}
                    onPress={() => onSelect(roomName)}
                />
            )}
            style={styles.tabs}
        />
    );
}

const styles = StyleSheet.create({
    tabs: { flexGrow: 0, flexShrink: 0 },
});
