import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { TurboModuleRegistry } from 'react-native';

import { createDemoHome } from '../../../../dev/demo/demoHome';
import { NullVideoDecoder } from '../../../../dev/node/NullVideoDecoder';
import { createInMemoryFrontCamera } from '../../../../dev/standIns/createInMemoryFrontCamera';
import { createShortcutsStandIn } from '../../../../dev/standIns/createShortcutsStandIn';
import { createInMemoryHome } from '../../../../dev/standIns/home/createInMemoryHome';
import { createInMemoryMusic } from '../../../../dev/standIns/music/createInMemoryMusic';
import { generateForecast } from '../../../../dev/standIns/weather/generateForecast';
import { createNativeCloudModules } from '../../../support/nativeCloudStorage';
import { installNativeKeychain } from '../../../support/nativeKeychain';
import { installNativeNetwork } from '../../../support/nativeNetwork';
import { installNativePhotoLibrary } from '../../../support/nativePhotoLibrary';
import { installNativeModule } from '../../../support/swiftBridge';
import { createInMemoryCamera } from '../../../unit/streams/support/inMemoryCamera';

// jest-expo poses as Expo Go, in which expo-calendar does nothing.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: { executionEnvironment: 'bare', expoConfig: require('../../../../app.config') },
}));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

function installCalendar() {
    const getPermissions = async () => ({ status: 'granted', granted: true });
    const { SharedObject } = globalThis.expo;
    globalThis.expo.modules.CalendarNext = {
        ExpoCalendar: SharedObject,
        ExpoCalendarAttendee: SharedObject,
        ExpoCalendarEvent: SharedObject,
        ExpoCalendarReminder: SharedObject,
        getCalendarPermissions: getPermissions,
        requestCalendarPermissions: getPermissions,
        getCalendars: async () => [{ id: 'family', title: 'Family', source: { name: 'iCloud' }, color: '#CC73E1' }],
        listEvents: async ([calendarId], startDate, endDate) => [
            { id: 'event', calendarId, title: 'Holidays', location: null, startDate, endDate, allDay: true },
        ],
    };
}

function installCloudStorage() {
    const containerPath = mkdtempSync(path.join(tmpdir(), 'sconce-cloud-'));
    const cloudModules = createNativeCloudModules(() => containerPath);
    const getTurboModule = TurboModuleRegistry.get;
    jest.spyOn(TurboModuleRegistry, 'get').mockImplementation((name) => cloudModules[name] ?? getTurboModule(name));
    afterAll(() => rmSync(containerPath, { recursive: true }));
}

/** Replaces what an entry reaches outside JavaScript, where jest-expo's own mocks do not. Returns the controls. */
function installNativeModules() {
    const home = createInMemoryHome({ homes: [createDemoHome()] });
    const music = createInMemoryMusic({ authorizationStatus: 'authorized', hasSubscription: true, hasQueue: true });
    const shortcuts = createShortcutsStandIn({ query: new Map() });
    const audioPlayer = { configure: jest.fn(), play: jest.fn(), release: jest.fn() };

    installNativeModule('home', home);
    installNativeModule('music', music.native);
    installNativeModule('presence', createInMemoryFrontCamera());
    installNativeModule('shortcuts', shortcuts);
    installNativeModule('network-camera', {
        ...createInMemoryCamera().platform.native,
        VideoDecoder: NullVideoDecoder,
        AudioPlayer: jest.fn(() => audioPlayer),
        listSubnets: () => [],
        checkLocalNetworkAccess: async () => 'granted',
    });
    installCalendar();
    installCloudStorage();
    installNativeKeychain();
    installNativeNetwork();
    installNativePhotoLibrary();
    globalThis.expo.modules.ExpoDevMenu = { addDevMenuCallbacks: async () => {} };
    globalThis.fetch = async () =>
        new Response(JSON.stringify(generateForecast({ latitude: 52.52, longitude: 13.4 }, Date.now())));

    return { home: home.controls, shortcuts: shortcuts.controls, audioPlayer };
}

// Runs on import, ahead of the app's modules, because a library looks up its native module when it is imported.
export const native = installNativeModules();
