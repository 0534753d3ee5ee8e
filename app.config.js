const { infoPlist } = require('./locales/en.json');
const { version } = require('./package.json');

const entitlements = { 'com.apple.developer.homekit': true };
// Apple grants this entitlement on request, and signing fails without the grant. Discovery works either way.
if (process.env.SCONCE_MULTICAST === '1') {
    entitlements['com.apple.developer.networking.multicast'] = true;
}

module.exports = {
    name: 'Sconce',
    slug: 'sconce',
    scheme: 'sconce',
    version,
    platforms: ['ios'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
        bundleIdentifier: process.env.SCONCE_BUNDLE_ID ?? 'app.sconce.panel',
        supportsTablet: true,
        requireFullScreen: true,
        config: { usesNonExemptEncryption: false },
        entitlements,
        infoPlist: { ...infoPlist, NSLocationDefaultAccuracyReduced: true },
        privacyManifests: {
            NSPrivacyTracking: false,
            NSPrivacyAccessedAPITypes: [
                {
                    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
                    NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
                },
            ],
        },
    },
    plugins: [
        'expo-router',
        'expo-font',
        'expo-localization',
        ['expo-build-properties', { ios: { deploymentTarget: '16.4' } }],
        [
            'expo-splash-screen',
            {
                image: './assets/logo.png',
                imageWidth: 160,
                backgroundColor: '#ebe8f8',
                dark: { image: './assets/logo.png', backgroundColor: '#1a1b2e' },
            },
        ],
        // `false` removes a usage string that a plugin would add for something that the app never asks for.
        ['expo-calendar', { remindersPermission: false }],
        [
            'expo-location',
            {
                locationAlwaysAndWhenInUsePermission: false,
                locationAlwaysPermission: false,
                // expo-location links Core Motion, and App Store Connect then rejects a build without this string.
                // iOS never shows it, so it is not translated.
                motionUsagePermission: 'Sconce does not read motion or fitness activity.',
            },
        ],
        ['react-native-cloud-storage', { enableKeyValueStorage: true }],
        './plugins/withAppIntents',
        './plugins/withNativeStrings',
    ],
    experiments: { reactCompiler: true },
};
