import round from 'lodash/round';

import Slider from '../../../components/controls/Slider';
import useTheme from '../../../hooks/useTheme';
import { isResponding } from '../../../utils/deviceStatus';
import { formatNumber } from '../../../utils/format';
import { getText } from '../../../utils/i18n';
import { setWhiteTemperature } from '../lightActions';
import { getWhiteColor } from '../utils/lampColor';

function formatKelvin(mireds) {
    return mireds > 0
        ? getText('lights.kelvin', { value: formatNumber(round(1_000_000 / mireds, -2)) })
        : getText('status.unknown');
}

/** Sets the white of the light or group `id`, in the range of the lamp `snapshot`. */
export default function WhiteTemperatureSlider({ id, snapshot }) {
    const theme = useTheme();
    const { min, max, step } = snapshot.device.characteristics.colorTemperature;
    const mireds = snapshot.values.colorTemperature;

    return (
        <Slider
            label={getText('lights.whiteTemperature')}
            value={mireds}
            valueText={formatKelvin(mireds)}
            min={min}
            max={max}
            step={step}
            gradient={[getWhiteColor(min), theme.knob, getWhiteColor((min + max) / 2), getWhiteColor(max)]}
            isDisabled={!isResponding(snapshot)}
            onChange={(value) => setWhiteTemperature(id, value)}
        />
    );
}
