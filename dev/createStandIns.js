import { createBillingStandIn } from './standIns/createBillingStandIn';
import { createCalendarStandIn } from './standIns/createCalendarStandIn';
import { createDisplayStandIn } from './standIns/createDisplayStandIn';
import { createFilesStandIn } from './standIns/createFilesStandIn';
import { createLocaleStandIn } from './standIns/createLocaleStandIn';
import { createLocationStandIn } from './standIns/createLocationStandIn';
import { createMusicStandIn } from './standIns/createMusicStandIn';
import { createOwnerAuthenticationStandIn } from './standIns/createOwnerAuthenticationStandIn';
import { createPresenceStandIn } from './standIns/createPresenceStandIn';
import { createSecretsStandIn } from './standIns/createSecretsStandIn';
import { createSystemSettingsStandIn } from './standIns/createSystemSettingsStandIn';
import { createWeatherStandIn } from './standIns/createWeatherStandIn';
import { createHomeStandIn } from './standIns/home/createHomeStandIn';

export function createStandIns({ query, scenario }) {
    const files = createFilesStandIn();
    const options = { query, scenario, files };
    return {
        files,
        billing: createBillingStandIn(options),
        calendar: createCalendarStandIn(options),
        display: createDisplayStandIn(options),
        home: createHomeStandIn(options),
        locale: createLocaleStandIn(),
        location: createLocationStandIn(options),
        music: createMusicStandIn(options),
        ownerAuthentication: createOwnerAuthenticationStandIn(options),
        presence: createPresenceStandIn(options),
        secrets: createSecretsStandIn(options),
        systemSettings: createSystemSettingsStandIn(options),
        weather: createWeatherStandIn(options),
    };
}
