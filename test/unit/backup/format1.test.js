import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { listSlots, readSlot } from '../../../features/backup/cloud/cloudSlots';
import { useOwnSlotStore } from '../../../features/backup/cloud/cloudStores';
import { parseBackup } from '../../../features/backup/format/parseBackup';
import { useUndoStore } from '../../../features/backup/restore/undoStore';
import { useCrashReportStore } from '../../../features/crashReports/crashReportStore';
import { useBrightnessStore } from '../../../features/display/createBrightnessController';
import { useHistoryStore } from '../../../features/history/historyStore';
import { useEntitlementStore } from '../../../features/premium/entitlementStore';
import { tileDefinitions } from '../../../features/tileDefinitions';
import { useTimelapseStore } from '../../../features/timelapse/timelapseStore';
import { useForecastCache } from '../../../features/weather/forecastCache';
import { listTiles } from '../../../stores/configQueries';
import { loadConfig, useConfigStore } from '../../../stores/configStore';
import { loadStore } from '../../../stores/createPersistedStore';
import { useInstallStore } from '../../../stores/installStore';

// These fixtures are data that owners have stored. Never edit one: if a test fails, the code needs a migration.
const FIXTURE_DIRECTORY = path.join(__dirname, '../../fixtures/format1');
const FORMAT_1_KIND_COUNT = 17;
const STORES_BY_KEY = {
    'sconce.brightness': useBrightnessStore,
    'sconce.cloudSlot': useOwnSlotStore,
    'sconce.config': useConfigStore,
    'sconce.crashReports': useCrashReportStore,
    'sconce.entitlement': useEntitlementStore,
    'sconce.history': useHistoryStore,
    'sconce.install': useInstallStore,
    'sconce.restoreUndo': useUndoStore,
    'sconce.timelapse': useTimelapseStore,
    'sconce.weather': useForecastCache,
};

const readFixture = (fileName) => readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
const storageKeys = readdirSync(path.join(FIXTURE_DIRECTORY, 'storage')).map((name) => path.basename(name, '.json'));

beforeAll(() => loadConfig(tileDefinitions));

test.each(storageKeys)('the stored value of %s opens whole', async (key) => {
    const text = readFixture(`storage/${key}.json`);
    await AsyncStorage.setItem(key, text);
    await loadStore(STORES_BY_KEY[key]);
    expect(STORES_BY_KEY[key].getState()).toMatchObject(JSON.parse(text).state);
});

test('the backup opens whole', () => {
    const text = readFixture('backup.json');
    expect(parseBackup(text)).toMatchObject(JSON.parse(text));
});

test('a cloud slot is listed and opens whole', async () => {
    const text = readFixture('backup.json');
    const cloud = {
        listItems: async () => ({ 'backup-k3v9': readFixture('cloudItem.json') }),
        readText: async (cloudPath) => (cloudPath === 'backup-k3v9/backup.json' ? text : null),
    };
    const [slot] = await listSlots(cloud);
    expect(await readSlot(cloud, slot)).toMatchObject(JSON.parse(text));
});

test.each([
    ['backup.json', 'config'],
    ['storage/sconce.config.json', 'state'],
])('%s has every tile kind', (fileName, configKey) => {
    const tiles = listTiles(JSON.parse(readFixture(fileName))[configKey]);
    expect(new Set(tiles.map((tile) => tile.kind)).size).toBe(FORMAT_1_KIND_COUNT);
});
