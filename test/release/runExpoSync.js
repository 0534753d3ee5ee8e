import { execFileSync } from 'node:child_process';
import path from 'node:path';

import omit from 'lodash/omit';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs the Expo CLI without network access, outside Jest's test environment. */
export function runExpoSync(args, cwd = PROJECT_ROOT) {
    const env = omit(process.env, ['NODE_ENV', 'JEST_WORKER_ID']);
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
        cwd,
        env: { ...env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: 'pipe',
    });
}
