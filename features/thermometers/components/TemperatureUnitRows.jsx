import SegmentedControl from '../../../components/controls/SegmentedControl';
import ListSection from '../../../components/list/ListSection';
import { getText } from '../../../utils/i18n';
import { TEMPERATURE_UNIT_OPTIONS } from '../../../utils/temperature';

export default function TemperatureUnitRows({ tile, onChange }) {
    return (
        <ListSection title={getText('climate.unit')} isPadded>
            <SegmentedControl
                label={getText('climate.unit')}
                options={[{ value: null, label: getText('climate.defaultUnit') }, ...TEMPERATURE_UNIT_OPTIONS]}
                value={tile.config.unit}
                onChange={(unit) => onChange({ config: { ...tile.config, unit } })}
            />
        </ListSection>
    );
}
