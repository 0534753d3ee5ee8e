import SwitchRow from '../../../components/SwitchRow';
import useTheme from '../../../hooks/useTheme';
import { getText } from '../../../utils/i18n';
import definition from '../definition';
import { getLightsColor } from '../lampColor';
import { toggleLight } from '../lightActions';
import { describeLights, summarizeLights } from '../lightState';
import useLight from '../useLight';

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
