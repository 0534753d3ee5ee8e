import { StyleSheet, View } from 'react-native';

import Button from '../../../components/controls/Button';
import IconButton from '../../../components/controls/IconButton';
import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import SwitchRow from '../../../components/list/SwitchRow';
import { pickDevice } from '../../../components/overlay/pickDevice';
import useDevices from '../../../hooks/useDevices';
import { useHomeStore } from '../../../stores/homeStore';
import { getText } from '../../../utils/i18n';
import useMembers from '../hooks/useMembers';
import { canBeMember, getMemberIcon } from '../utils/securityState';

export default function MemberSettings({ tile, onChange }) {
    const snapshots = useDevices(tile.accessoryIds);
    const missingMembers = useMembers(snapshots).filter((member) => member.isMissing);
    const candidates = useHomeStore((home) => home.devices).filter(canBeMember);
    const findStoredId = (device) => snapshots.find((snapshot) => snapshot.device?.id === device.id)?.id;
    const addMember = (id) => onChange({ accessoryIds: [...tile.accessoryIds, id] });
    const removeMember = (storedId) => onChange({ accessoryIds: tile.accessoryIds.filter((id) => id !== storedId) });

    async function replaceMember(member) {
        const replacementId = await pickDevice({
            title: getText('security.replaceMember', { name: member.title }),
            acceptsDevice: (device) => canBeMember(device) && !findStoredId(device),
            getDeviceIcon: getMemberIcon,
        });
        if (replacementId) {
            onChange({ accessoryIds: tile.accessoryIds.map((id) => (id === member.id ? replacementId : id)) });
        }
    }

    return (
        <ListSection title={getText('security.members')} footer={getText('security.membersHint')}>
            {missingMembers.map((member) => (
                <ListRow
                    key={member.id}
                    icon="link-variant-off"
                    title={member.title}
                    subtitle={member.value}
                    trailing={
                        <View style={styles.actions}>
                            <Button isCompact label={getText('status.relink')} onPress={() => replaceMember(member)} />
                            <IconButton
                                icon="close"
                                label={getText('security.removeMember', { name: member.title })}
                                onPress={() => removeMember(member.id)}
                            />
                        </View>
                    }
                />
            ))}
            {candidates.map((device) => (
                <SwitchRow
                    key={device.id}
                    icon={getMemberIcon(device)}
                    title={device.name}
                    subtitle={device.roomName}
                    isOn={findStoredId(device) !== undefined}
                    onChange={(isOn) => (isOn ? addMember(device.id) : removeMember(findStoredId(device)))}
                />
            ))}
            {candidates.length === 0 && (
                <ListRow title={getText('access.noDevices')} subtitle={getText('access.noDevicesHint')} />
            )}
        </ListSection>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', gap: 6 },
});
