const path = require('node:path');
const createMetroConfig = require('../../phone/create-metro-config');

const config = createMetroConfig(__dirname);

// Expo watches only the npm workspaces, which keeps tmp/ out. The stand-ins also import from dev/.
config.watchFolders.push(path.join(__dirname, '..'));
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
