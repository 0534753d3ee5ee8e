import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import pickBy from 'lodash/pickBy';

import { english, translationLoaders } from '../../locales';
import { PROJECT_ROOT, runExpoSync } from './runExpoSync';

const OMITTED_ENTRIES = /^(\..*|node_modules|dev|test|ios|screens|test-results)$/;
const INTENTS_DIRECTORY = path.join(PROJECT_ROOT, 'modules/shortcuts/intents');
const LANGUAGES = ['en', ...Object.keys(translationLoaders)];

let projectCopy;

const readAppFile = (fileName) => readFileSync(path.join(projectCopy, 'ios/Sconce', fileName), 'utf8');
const readPlist = (fileName) => plist.parse(readAppFile(fileName));
const readXcodeProject = () => readAppFile('../Sconce.xcodeproj/project.pbxproj');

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
    expect(usageStrings).toEqual({ ...english.infoPlist, NSMotionUsageDescription: expect.stringContaining('Sconce') });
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

test.each(readdirSync(INTENTS_DIRECTORY))("%s is compiled into the app's target", (fileName) => {
    const [sourcesPhase] = readXcodeProject().match(/Begin PBXSourcesBuildPhase.*End PBXSourcesBuildPhase/s);
    expect(sourcesPhase).toContain(`${fileName} in Sources`);
    expect(readAppFile(fileName)).toBe(readFileSync(path.join(INTENTS_DIRECTORY, fileName), 'utf8'));
});

test('the App Intents ask for the five actions', () => {
    const actions = readAppFile('PanelIntents.swift').match(/(?<=action: ")\w+/g);
    expect(actions).toEqual(['showPage', 'showCamera', 'runScene', 'wakePanel', 'dimPanel']);
});

test.each(LANGUAGES)('each text of the App Intents is written for "%s"', (language) => {
    const usedKeys = readAppFile('PanelIntents.swift').match(/(?<=")intents\.\w+/g);
    const writtenKeys = readAppFile(`Supporting/${language}.lproj/Localizable.strings`).match(/^\S+(?= = ".+";$)/gm);
    expect(writtenKeys).toEqual(expect.arrayContaining([...usedKeys, 'intents.noResponse']));
});

test('the strings of every language are bundled', () => {
    const [resourcesPhase] = readXcodeProject().match(/Begin PBXResourcesBuildPhase.*End PBXResourcesBuildPhase/s);
    expect(resourcesPhase.match(/Localizable\.strings/g)).toHaveLength(LANGUAGES.length);
    expect(resourcesPhase.match(/InfoPlist\.strings/g)).toHaveLength(LANGUAGES.length);
});

test("iOS offers each of the app's languages", () => {
    expect(readPlist('Info.plist').CFBundleLocalizations.sort()).toEqual([...LANGUAGES].sort());
});

test('autolinking finds every local module', () => {
    const args = ['expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json'];
    const { modules } = JSON.parse(execFileSync('npx', args, { cwd: PROJECT_ROOT }));
    expect(modules.map((module) => module.packageName)).toEqual(
        expect.arrayContaining(readdirSync(path.join(PROJECT_ROOT, 'modules'))),
    );
});
