import ListSection from '../../../components/list/ListSection';
import { getText } from '../../../utils/i18n';
import { PERMISSIONS } from '../permissions';
import PermissionRow from './PermissionRow';

export default function PermissionSettings() {
    return (
        <ListSection footer={getText('permissions.note')}>
            {Object.keys(PERMISSIONS).map((name) => (
                <PermissionRow key={name} name={name} />
            ))}
        </ListSection>
    );
}
