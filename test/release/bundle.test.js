import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpoSync } from './runExpoSync';

const BUNDLE_TIMEOUT_MS = 900_000;

let outputDirectory;
let projectSources;

beforeAll(() => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'sconce-bundle-'));
    // The Hermes compiler has no build for Linux on Arm.
    const bytecodeArgs = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    runExpoSync(['export', '--platform=ios', '--source-maps=true', `--output-dir=${outputDirectory}`, ...bytecodeArgs]);
    const mapPath = readdirSync(outputDirectory, { recursive: true }).find((file) => file.endsWith('.map'));
    const { sources } = JSON.parse(readFileSync(path.join(outputDirectory, mapPath), 'utf8'));
    projectSources = sources.filter((source) => !source.includes('node_modules'));
}, BUNDLE_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test('the iOS bundle is built from the release entry', () => {
    expect(projectSources).toEqual(expect.arrayContaining(['/index.js', '/releaseServices.js', '/app/index.jsx']));
});

test('the iOS bundle holds nothing from dev/ or test/', () => {
    expect(projectSources.filter((source) => /^\/(dev|test)\//.test(source))).toEqual([]);
});
