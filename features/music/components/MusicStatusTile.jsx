import TileStatus from '../../../components/tile/TileStatus';
import { useServices } from '../../../services/ServicesContext';
import { reportError } from '../../../utils/errorReporting';
import { getText } from '../../../utils/i18n';
import { requirePin } from '../../pin/requirePin';
import { refetchStatus } from '../musicQueries';

/** Says why the player cannot be used, and a tap does what can be done about it. */
export default function MusicStatusTile({ title, status }) {
    const { music, systemSettings } = useServices();

    async function grantAccess() {
        if (await requirePin('settings')) {
            await (status === 'denied' ? systemSettings.openAppSettings() : music.requestAccess());
            await refetchStatus();
        }
    }

    const action = {
        notRequested: { labelKey: 'music.allowAccess', run: grantAccess },
        denied: { labelKey: 'common.openSettings', run: grantAccess },
        noSubscription: { labelKey: 'music.checkAgain', run: refetchStatus },
        failed: { labelKey: 'common.retry', run: refetchStatus },
    }[status];

    return (
        <TileStatus
            icon={status === 'loading' ? 'music' : 'music-off'}
            title={title}
            message={getText(`music.status.${status}`)}
            actionLabel={action && getText(action.labelKey)}
            onPress={action && (() => action.run().catch(reportError))}
        />
    );
}
