import { HISTORY_STORAGE_KEY } from '../../features/history/utils/series';
import { CONFIG_FORMAT_VERSION } from '../../stores/configSchema';
import { CONFIG_STORAGE_KEY } from '../../stores/configStore';
import { createDemoConfig } from '../demo/demoConfig';
import { createDemoHistory } from '../demo/demoHistory';
import { FILES_DATABASE } from '../standIns/createFilesStandIn';
import { SECRETS_DATABASE } from '../standIns/createSecretsStandIn';

const QUERY_STORAGE_KEY = 'standIn.query';

function storeState(key, state, version = 1) {
    localStorage.setItem(key, JSON.stringify({ version, state }));
}

/** Clears all stored state, then stores and returns the configuration that `scenario` starts with, if any. */
function resetInstallation(scenario) {
    localStorage.clear();
    // IndexedDB runs requests for one database in order, so the stand-ins open theirs after these deletions.
    [FILES_DATABASE, SECRETS_DATABASE].forEach((name) => indexedDB.deleteDatabase(name));

    // A browser test sets window.initialConfig before the page loads.
    const config = window.initialConfig ?? (scenario === 'demo' ? createDemoConfig() : null);
    if (config) {
        storeState(CONFIG_STORAGE_KEY, config, CONFIG_FORMAT_VERSION);
    }
    if (scenario === 'demo') {
        storeState(HISTORY_STORAGE_KEY, createDemoHistory(Date.now()));
    }
    if (scenario !== 'fresh') {
        storeState('sconce.install', { isFirstRunDone: true });
    }
    return config;
}

/**
 * `?scenario=demo|empty|fresh` starts a new installation and is then removed from the address, so a reload keeps
 * changes. The other query options are remembered until the next new installation.
 */
function applyScenario() {
    const url = new URL(location.href);
    const isNewInstallation = url.searchParams.has('scenario') || localStorage.getItem(QUERY_STORAGE_KEY) === null;
    const query = new URLSearchParams(isNewInstallation ? '' : localStorage.getItem(QUERY_STORAGE_KEY));
    url.searchParams.forEach((value, name) => query.set(name, value));
    const scenario = query.get('scenario') ?? 'demo';

    const initialConfig = isNewInstallation ? resetInstallation(scenario) : null;
    url.searchParams.delete('scenario');
    history.replaceState(null, '', url);
    localStorage.setItem(QUERY_STORAGE_KEY, query.toString());
    return { query, scenario, initialConfig };
}

// Runs on import, ahead of the app's modules, because stores read their storage when they are created.
export const launchOptions = applyScenario();
