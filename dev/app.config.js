module.exports = {
    name: 'Sconce',
    slug: 'sconce-dev',
    version: require('../package.json').version,
    scheme: 'sconce',
    platforms: ['web'],
    userInterfaceStyle: 'automatic',
    web: { bundler: 'metro', output: 'single', favicon: require.resolve('../assets/logo.png') },
    experiments: { reactCompiler: true },
};
