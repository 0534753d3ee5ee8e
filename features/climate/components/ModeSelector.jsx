import ModeButtons from '../../../components/controls/ModeButtons';
import useTheme from '../../../hooks/useTheme';
import { writeValues } from '../../../stores/deviceStore';
import { playLightHaptic } from '../../../utils/haptics';
import { getText } from '../../../utils/i18n';
import { getModeAppearance } from '../utils/climateAppearance';
import { getMode, getModeValues, listModes } from '../utils/climateModes';

export default function ModeSelector({ snapshot, size }) {
    const theme = useTheme();
    const options = listModes(snapshot).map((mode) => ({
        value: mode,
        label: getText(`climate.modes.${mode}`),
        ...getModeAppearance(mode, theme),
    }));

    function selectMode(mode) {
        writeValues(snapshot.id, getModeValues(snapshot.device, mode));
        playLightHaptic();
    }

    if (options.length === 0) {
        return null;
    }
    return (
        <ModeButtons
            label={getText('climate.mode')}
            options={options}
            value={getMode(snapshot)}
            size={size}
            isDisabled={snapshot.status === 'unreachable'}
            onChange={selectMode}
        />
    );
}
