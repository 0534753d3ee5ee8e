import { spawn } from 'node:child_process';

/** Runs the Expo CLI with `args`, with its calls to Expo's servers switched off, and exits when it does. */
export function runExpo(args) {
    const env = {
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DEPENDENCY_VALIDATION: '1',
        // Metro cannot serve an on-demand bundle whose entry is outside the project root, which is dev/.
        EXPO_NO_METRO_LAZY: '1',
    };
    const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], { env, stdio: 'inherit' });
    child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
    ['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, () => child.kill(signal)));
}
