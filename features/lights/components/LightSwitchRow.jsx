import SwitchRow from '../../../components/list/SwitchRow';
import useTheme from '../../../hooks/useTheme';
import { getText } from '../../../utils/i18n';
import definition from '../definition';
import useLight from '../hooks/useLight';
import { toggleLight } from '../lightActions';
import { getLightsColor } from '../utils/lampColor';
import { describeLights, summarizeLights } from '../utils/lightState';

export default function LightSwitchRow({ id, title }) {
    const theme = useTheme();
    const { device, snapshots } = useLight(id);
    const summary = summarizeLights(snapshots);
    const isDisabled = summary.respondingCount === 0;

    return (
        <SwitchRow
            title={title}
            subtitle={isDisabled ? getText('status.noResponse') : describeLights(summary)}
            icon={definition.getDeviceIcon(device)}
            iconColor={summary.isOn ? getLightsColor(snapshots, theme) : undefined}
            isOn={summary.isOn}
            isDisabled={isDisabled}
            onChange={() => toggleLight(id)}
        />
    );
}
