import ListSection from '../../../components/list/ListSection';
import SwitchRow from '../../../components/list/SwitchRow';
import { updateSettings, useConfigStore } from '../../../stores/configStore';
import { getText } from '../../../utils/i18n';
import { DEFAULT_NIGHT_HOURS } from '../utils/nightHours';
import TimeStepperRow from './TimeStepperRow';

export default function NightHoursSection() {
    const nightHours = useConfigStore((config) => config.settings.nightHours);

    return (
        <ListSection title={getText('display.night')} footer={getText('display.nightNote')}>
            <SwitchRow
                icon="weather-night"
                title={getText('display.nightHours')}
                isOn={nightHours !== null}
                onChange={(isOn) => updateSettings({ nightHours: isOn ? DEFAULT_NIGHT_HOURS : null })}
            />
            {nightHours &&
                ['startMinute', 'endMinute'].map((field) => (
                    <TimeStepperRow
                        key={field}
                        title={getText(`display.${field}.title`)}
                        earlierLabel={getText(`display.${field}.earlier`)}
                        laterLabel={getText(`display.${field}.later`)}
                        minuteOfDay={nightHours[field]}
                        onChange={(minute) => updateSettings({ nightHours: { ...nightHours, [field]: minute } })}
                    />
                ))}
        </ListSection>
    );
}
