import EmptyState from '../../../components/feedback/EmptyState';
import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import Sheet from '../../../components/overlay/Sheet';
import useDevices from '../../../hooks/useDevices';
import { getText } from '../../../utils/i18n';
import useMembers from '../hooks/useMembers';
import { getSecurityState } from '../utils/securityState';

export default function SecuritySheet({ memberIds, title, onClose }) {
    const snapshots = useDevices(memberIds);
    const members = useMembers(snapshots);
    const state = getSecurityState(snapshots);

    if (members.length === 0) {
        return (
            <Sheet title={title} onClose={onClose}>
                <EmptyState icon={state.icon} title={state.text} message={getText('security.emptyHint')} />
            </Sheet>
        );
    }
    return (
        <Sheet title={title} subtitle={state.name === 'unknown' ? state.detail : state.text} onClose={onClose}>
            <ListSection>
                {members.map((member) => (
                    <ListRow
                        key={member.id}
                        icon={member.icon}
                        iconColor={member.color}
                        title={member.title}
                        subtitle={member.roomName}
                        value={member.value}
                    />
                ))}
            </ListSection>
        </Sheet>
    );
}
