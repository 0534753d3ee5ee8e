import { execFile, spawn } from 'node:child_process';
import { promisify } from 'node:util';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const COMMAND_TIMEOUT_MS = 100_000;

/** Runs a command to its end and resolves to `{stdout, stderr}`. */
export function runCommand(command, args, options) {
    return promisify(execFile)(command, args, { maxBuffer: MAX_OUTPUT_BYTES, timeout: COMMAND_TIMEOUT_MS, ...options });
}

/** Starts a long-running command. */
export function startCommand(command, args) {
    const child = spawn(command, args, { stdio: ['ignore', 'pipe', 'pipe'] });
    const outputListeners = new Set();
    let output = '';

    function appendOutput(text) {
        output += text;
        outputListeners.forEach((listener) => listener());
    }

    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    child.on('error', ({ message }) => appendOutput(message));
    const exit = new Promise((resolve) => child.once('close', resolve));

    async function rejectOnExit() {
        await exit;
        throw new Error(`${command} exited with output:\n${output}`);
    }

    /** Resolves when the command prints `text` after this call. */
    function waitForOutput(text) {
        const offset = output.length;
        const match = new Promise((resolve) => outputListeners.add(() => output.includes(text, offset) && resolve()));
        return Promise.race([match, rejectOnExit()]);
    }

    function kill() {
        child.kill('SIGKILL');
        return exit;
    }

    return { waitForOutput, rejectOnExit, sendSignal: (signal) => child.kill(signal), kill };
}
