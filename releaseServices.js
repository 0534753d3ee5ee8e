import { nativeApplicationVersion } from 'expo-application';
import { getRandomBytes } from 'expo-crypto';

import homeModule from './modules/home';
import musicModule from './modules/music';
import networkCameraModule from './modules/network-camera';
import presenceModule from './modules/presence';
import shortcutsModule from './modules/shortcuts';
import { createCalendar } from './services/calendar/createCalendar';
import { createCameraStream } from './services/camera/createCameraStream';
import { createCrashReporter } from './services/crashReports/createCrashReporter';
import { createCameraDiscovery } from './services/discovery/createCameraDiscovery';
import { createHomeSystem } from './services/home/createHomeSystem';
import { createMusic } from './services/music/createMusic';
import { createCloud } from './services/platform/createCloud';
import { createDevice } from './services/platform/createDevice';
import { createDisplay } from './services/platform/createDisplay';
import { createDocuments } from './services/platform/createDocuments';
import { createFiles } from './services/platform/createFiles';
import { createImages } from './services/platform/createImages';
import { createLocale } from './services/platform/createLocale';
import { createLocation } from './services/platform/createLocation';
import { createNetwork } from './services/platform/createNetwork';
import { createOwnerAuthentication } from './services/platform/createOwnerAuthentication';
import { createPhotoLibrary } from './services/platform/createPhotoLibrary';
import { createPresence } from './services/platform/createPresence';
import { createSecrets } from './services/platform/createSecrets';
import { createShortcuts } from './services/platform/createShortcuts';
import { createSystemSettings } from './services/platform/createSystemSettings';
import { createWeather } from './services/weather/createWeather';

/** Builds the services of a release. `billing` and `notifier` have no vendor, so neither is among them. */
export function createReleaseServices() {
    const files = createFiles();
    const secrets = createSecrets();
    return {
        files,
        secrets,
        calendar: createCalendar(),
        cameraDiscovery: createCameraDiscovery({ native: networkCameraModule, getRandomBytes }),
        cameraStream: createCameraStream({ native: networkCameraModule, secrets, getRandomBytes }),
        cloud: createCloud(files),
        crashReporter: createCrashReporter({
            dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
            loadSentry: () => import('@sentry/react-native'),
        }),
        device: createDevice(),
        display: createDisplay(),
        documents: createDocuments(),
        home: createHomeSystem(homeModule),
        images: createImages(files),
        locale: createLocale(),
        location: createLocation(),
        music: createMusic(musicModule),
        network: createNetwork(),
        ownerAuthentication: createOwnerAuthentication(),
        photoLibrary: createPhotoLibrary(),
        presence: createPresence(presenceModule),
        shortcuts: createShortcuts(shortcutsModule),
        systemSettings: createSystemSettings(),
        videoEncoder: { encodeVideo: networkCameraModule.encodeVideo },
        weather: createWeather({
            fetch,
            baseUrl: process.env.EXPO_PUBLIC_WEATHER_BASE_URL,
            contact: process.env.EXPO_PUBLIC_WEATHER_CONTACT,
            appVersion: nativeApplicationVersion,
        }),
    };
}
