import { createCrashReporter } from '../services/crashReports/createCrashReporter';
import { createShortcuts } from '../services/platform/createShortcuts';
import { bundledFiles } from './demo/demoFloorPlan';
import { createCloudStandIn } from './standIns/cloud/createCloudStandIn';
import { createBillingStandIn } from './standIns/createBillingStandIn';
import { createCalendarStandIn } from './standIns/createCalendarStandIn';
import { createCameraDiscoveryStandIn } from './standIns/createCameraDiscoveryStandIn';
import { createDeviceStandIn } from './standIns/createDeviceStandIn';
import { createDisplayStandIn } from './standIns/createDisplayStandIn';
import { createDocumentsStandIn } from './standIns/createDocumentsStandIn';
import { createFilesStandIn } from './standIns/createFilesStandIn';
import { createLocaleStandIn } from './standIns/createLocaleStandIn';
import { createLocationStandIn } from './standIns/createLocationStandIn';
import { createMusicStandIn } from './standIns/createMusicStandIn';
import { createNotifierStandIn } from './standIns/createNotifierStandIn';
import { createOwnerAuthenticationStandIn } from './standIns/createOwnerAuthenticationStandIn';
import { createPhotoLibraryStandIn } from './standIns/createPhotoLibraryStandIn';
import { createPresenceStandIn } from './standIns/createPresenceStandIn';
import { createSecretsStandIn } from './standIns/createSecretsStandIn';
import { createSentryStandIn } from './standIns/createSentryStandIn';
import { createShortcutsStandIn } from './standIns/createShortcutsStandIn';
import { createSystemSettingsStandIn } from './standIns/createSystemSettingsStandIn';
import { createWeatherStandIn } from './standIns/createWeatherStandIn';
import { createHomeStandIn } from './standIns/home/createHomeStandIn';
import { createNetworkCameraStandIn } from './standIns/networkCamera/createNetworkCameraStandIn';

export function createStandIns({ query, scenario }) {
    const files = createFilesStandIn({ bundledFiles });
    const options = { query, scenario, files };
    const networkCamera = createNetworkCameraStandIn(options);
    const sentry = createSentryStandIn();
    const shortcuts = createShortcutsStandIn(options);
    return {
        networkCamera,
        files,
        billing: createBillingStandIn({
            storage: localStorage,
            startsWithPremium: query.has('premium') ? query.get('premium') === 'on' : scenario === 'demo',
            initialFailure: query.get('billingFailure'),
            // A store does not notify the app, which checks again when it returns to the foreground.
            onLapse: () => document.dispatchEvent(new Event('visibilitychange')),
        }),
        calendar: createCalendarStandIn(options),
        cameraDiscovery: createCameraDiscoveryStandIn({ networkCamera }),
        cloud: createCloudStandIn(options),
        crashReporter: {
            ...createCrashReporter({ dsn: 'stand-in', loadSentry: async () => sentry }),
            controls: sentry.controls,
        },
        device: createDeviceStandIn(options),
        display: createDisplayStandIn(options),
        documents: createDocumentsStandIn(),
        home: createHomeStandIn(options),
        locale: createLocaleStandIn(),
        location: createLocationStandIn(options),
        music: createMusicStandIn(options),
        notifier: createNotifierStandIn(),
        ownerAuthentication: createOwnerAuthenticationStandIn(options),
        photoLibrary: createPhotoLibraryStandIn(options),
        presence: createPresenceStandIn(options),
        secrets: createSecretsStandIn(options),
        shortcuts: { ...shortcuts, ...createShortcuts(shortcuts) },
        systemSettings: createSystemSettingsStandIn(options),
        weather: createWeatherStandIn(options),
    };
}
