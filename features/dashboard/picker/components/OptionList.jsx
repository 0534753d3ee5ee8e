import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import unionBy from 'lodash/unionBy';
import uniq from 'lodash/uniq';
import xorBy from 'lodash/xorBy';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../../../../components/controls/Button';
import EmptyState from '../../../../components/feedback/EmptyState';
import { getText } from '../../../../utils/i18n';
import { getTileDefinition } from '../../../tileDefinitions';
import HomeStatusNotice from './HomeStatusNotice';
import OptionRow from './OptionRow';
import RoomTabs, { ALL_ROOMS } from './RoomTabs';

const EMPTY_ICONS = { noMatches: 'magnify', allPlaced: 'check', noDevices: 'home-search-outline' };

const isMember = (option) => Boolean(getTileDefinition(option.kind).combinesDevices);

/**
 * Lists `options` with a filter by room, and calls `onChoose(option)`, which resolves to whether it was added.
 * Options of a kind that combines devices are selected first, and then chosen together as one option.
 */
export default function OptionList({ options, footer, emptyReason, showsKinds, getStatus, onChoose }) {
    const insets = useSafeAreaInsets();
    const [chosenRoomName, setChosenRoomName] = useState(ALL_ROOMS);
    // An added row stays in the list, so that the rows below do not move under the finger.
    const [addedKeys, setAddedKeys] = useState([]);
    const [members, setMembers] = useState([]);
    const roomNames = uniq(options.map((option) => option.roomName)).filter(Boolean);
    const roomName = roomNames.includes(chosenRoomName) ? chosenRoomName : ALL_ROOMS;
    const shownOptions = roomName === ALL_ROOMS ? options : options.filter((option) => option.roomName === roomName);
    const shownMembers = shownOptions.filter((option) => isMember(option) && !addedKeys.includes(option.key));
    const memberKeys = new Set(members.map(({ key }) => key));
    const hasMemberActions = shownMembers.length + members.length > 0;
    const bottomPadding = { paddingBottom: insets.bottom + 16 };

    async function chooseOption(option) {
        if (await onChoose(option)) {
            setAddedKeys((keys) => [...keys, option.key]);
        }
    }

    async function chooseMembers() {
        const accessoryIds = members.flatMap(({ fields }) => fields.accessoryIds);
        if (await onChoose({ ...members[0], fields: { accessoryIds } })) {
            setAddedKeys((keys) => [...keys, ...memberKeys]);
            setMembers([]);
        }
    }

    function toggleMember(option) {
        // The keyboard would cover the button that adds the selection.
        Keyboard.dismiss();
        setMembers((previousMembers) => xorBy(previousMembers, [option], 'key'));
    }

    return (
        <>
            {roomNames.length > 1 && (
                <RoomTabs roomNames={roomNames} selectedRoomName={roomName} onSelect={setChosenRoomName} />
            )}
            <BottomSheetFlatList
                data={shownOptions}
                renderItem={({ item: option }) => (
                    <OptionRow
                        option={option}
                        status={addedKeys.includes(option.key) ? 'added' : getStatus(option)}
                        isSelected={isMember(option) ? memberKeys.has(option.key) : undefined}
                        showsKind={showsKinds}
                        onPress={isMember(option) ? toggleMember : chooseOption}
                    />
                )}
                ListHeaderComponent={HomeStatusNotice}
                ListEmptyComponent={
                    <EmptyState
                        icon={EMPTY_ICONS[emptyReason]}
                        title={getText(`picker.empty.${emptyReason}.title`)}
                        message={getText(`picker.empty.${emptyReason}.message`)}
                    />
                }
                windowSize={5}
                automaticallyAdjustKeyboardInsets
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={bottomPadding}
            />
            {(footer || hasMemberActions) && (
                <View style={[styles.footer, bottomPadding]}>
                    {footer}
                    {hasMemberActions && (
                        <View style={styles.memberActions}>
                            <Button
                                label={getText('picker.selectAll')}
                                onPress={() => setMembers(unionBy(members, shownMembers, 'key'))}
                            />
                            <Button
                                variant="primary"
                                label={
                                    members.length > 0
                                        ? getText('picker.combine', { count: members.length })
                                        : getText('picker.chooseMembers')
                                }
                                isDisabled={members.length === 0}
                                onPress={chooseMembers}
                                style={styles.combineButton}
                            />
                        </View>
                    )}
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    footer: { gap: 10 },
    memberActions: { flexDirection: 'row', gap: 10 },
    combineButton: { flex: 1 },
});
