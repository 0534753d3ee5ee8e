import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import pickBy from 'lodash/pickBy';

import { english } from '../../locales';
import { PROJECT_ROOT, runExpoSync } from './runExpoSync';

const OMITTED_ENTRIES = /^(\..*|node_modules|dev|test|ios|screens|test-results)$/;

let projectCopy;

const readPlist = (fileName) => plist.parse(readFileSync(path.join(projectCopy, 'ios/Sconce', fileName), 'utf8'));

// Prebuild rewrites package.json, so it runs in a copy. The copy has no dev/ and no test/.
beforeAll(() => {
    projectCopy = mkdtempSync(path.join(tmpdir(), 'sconce-prebuild-'));
    for (const entry of readdirSync(PROJECT_ROOT).filter((name) => !OMITTED_ENTRIES.test(name))) {
        cpSync(path.join(PROJECT_ROOT, entry), path.join(projectCopy, entry), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectCopy, 'node_modules'));
    runExpoSync(['prebuild', '--platform', 'ios', '--no-install'], projectCopy);
});

afterAll(() => rmSync(projectCopy, { recursive: true }));

test("Info.plist has the app's usage strings and no others", () => {
    const usageStrings = pickBy(readPlist('Info.plist'), (_, key) => key.endsWith('UsageDescription'));
    expect(usageStrings).toEqual(english.infoPlist);
});

test('the app is full screen on an iPad, which the orientation lock needs', () => {
    expect(readPlist('Info.plist').UIRequiresFullScreen).toBe(true);
});

test('the entitlements are those of HomeKit and iCloud', () => {
    expect(Object.keys(readPlist('Sconce.entitlements')).sort()).toEqual([
        'com.apple.developer.homekit',
        'com.apple.developer.icloud-container-environment',
        'com.apple.developer.icloud-container-identifiers',
        'com.apple.developer.icloud-services',
        'com.apple.developer.ubiquity-container-identifiers',
        'com.apple.developer.ubiquity-kvstore-identifier',
    ]);
});

test('autolinking finds every local module', () => {
    const args = ['expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json'];
    const { modules } = JSON.parse(execFileSync('npx', args, { cwd: PROJECT_ROOT }));
    expect(modules.map((module) => module.packageName)).toEqual(
        expect.arrayContaining(readdirSync(path.join(PROJECT_ROOT, 'modules'))),
    );
});
