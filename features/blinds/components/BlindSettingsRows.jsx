import ListSection from '../../../components/list/ListSection';
import SwitchRow from '../../../components/list/SwitchRow';
import { getText } from '../../../utils/i18n';
import useBlind from '../hooks/useBlind';
import { AXES } from '../utils/blindState';

export default function BlindSettingsRows({ tile, onChange }) {
    const { blind } = useBlind(tile.accessoryIds[0], tile.config);
    const axes = Object.entries(AXES).filter(([axisName]) => blind[axisName]);

    if (axes.length === 0) {
        return null;
    }
    return (
        <ListSection title={getText('blinds.direction')} footer={getText('blinds.invertHint')}>
            {axes.map(([axisName, { invertKey }]) => (
                <SwitchRow
                    key={axisName}
                    title={getText(`blinds.${axisName}.invert`)}
                    isOn={tile.config[invertKey]}
                    onChange={(isInverted) => onChange({ config: { ...tile.config, [invertKey]: isInverted } })}
                />
            ))}
        </ListSection>
    );
}
