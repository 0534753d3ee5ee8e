import { fork } from 'node:child_process';

/**
 * Runs the Expo CLI with `args`, with its calls to Expo's servers switched off. Whichever of the two processes ends
 * first ends the other. With `onOutput`, its standard output goes there as text, and it offers no key commands.
 */
export function runExpo(args, { onOutput } = {}) {
    const child = fork(require.resolve('expo/bin/cli'), args, {
        env: {
            ...process.env,
            EXPO_NO_TELEMETRY: '1',
            EXPO_NO_DEPENDENCY_VALIDATION: '1',
            // Metro cannot serve an on-demand bundle whose entry is outside the project root, which is dev/.
            EXPO_NO_METRO_LAZY: '1',
        },
        execArgv: ['--require', require.resolve('../server/exitWithParent.js')],
        stdio: ['inherit', onOutput ? 'pipe' : 'inherit', 'inherit', 'ipc'],
    });
    child.stdout?.setEncoding('utf8').on('data', onOutput);
    child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
}
