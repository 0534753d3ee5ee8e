import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs the Expo CLI without network access, outside Jest's test environment. */
export function runExpoSync(args, cwd = PROJECT_ROOT) {
    const { NODE_ENV, JEST_WORKER_ID, ...env } = process.env;
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
        cwd,
        env: { ...env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: 'pipe',
    });
}
