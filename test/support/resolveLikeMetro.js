const resolveWorklets = require('react-native-worklets/jest/resolver');

/** A Jest resolver that prefers a package's "react-native" entry point, so that tests run the files that iOS runs. */
module.exports = function resolveLikeMetro(request, options) {
    const packageFilter = (manifest) =>
        typeof manifest['react-native'] === 'string' ? { ...manifest, main: manifest['react-native'] } : manifest;
    return resolveWorklets(request, { ...options, packageFilter });
};
