import ListRow from '../../../components/list/ListRow';
import useTheme from '../../../hooks/useTheme';
import { getText } from '../../../utils/i18n';
import usePermission from '../hooks/usePermission';
import { PERMISSIONS } from '../permissions';

export default function PermissionRow({ name }) {
    const theme = useTheme();
    const { status, requestAccess, openSystemSettings } = usePermission(name);
    // iOS shows each prompt once, so a refusal can be changed only in its Settings app.
    const actions = { notRequested: requestAccess, denied: openSystemSettings };

    return (
        <ListRow
            icon={PERMISSIONS[name].icon}
            iconColor={status === 'granted' ? theme.tones.green : undefined}
            title={getText(`permissions.${name}.name`)}
            subtitle={getText(`permissions.${name}.purpose`)}
            value={status === 'loading' ? undefined : getText(`permissions.status.${status}`)}
            onPress={actions[status]}
        />
    );
}
