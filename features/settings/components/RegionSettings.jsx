import { StyleSheet } from 'react-native';

import SegmentedControl from '../../../components/controls/SegmentedControl';
import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import useTemperatureUnit from '../../../hooks/useTemperatureUnit';
import { useServices } from '../../../services/ServicesContext';
import { updateSettings } from '../../../stores/configStore';
import { getText } from '../../../utils/i18n';
import { TEMPERATURE_UNIT_OPTIONS } from '../../../utils/temperature';

export default function RegionSettings() {
    const { systemSettings } = useServices();
    const tempUnit = useTemperatureUnit();

    return (
        <>
            <ListSection footer={getText('settings.region.languageNote')}>
                <ListRow
                    icon="translate"
                    title={getText('settings.region.language')}
                    value={getText('settings.region.nameOfThisLanguage')}
                    onPress={() => systemSettings.openAppSettings()}
                />
            </ListSection>
            <ListSection>
                <ListRow
                    icon="thermometer"
                    title={getText('settings.region.temperature')}
                    trailing={
                        <SegmentedControl
                            label={getText('settings.region.temperature')}
                            options={TEMPERATURE_UNIT_OPTIONS}
                            value={tempUnit}
                            onChange={(unit) => updateSettings({ tempUnit: unit })}
                            style={styles.units}
                        />
                    }
                />
            </ListSection>
        </>
    );
}

const styles = StyleSheet.create({
    units: { width: 124 },
});
