const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

config.watchFolders.push(path.dirname(__dirname));
// A new screenshot is an asset to Metro, and would trigger a refresh in the middle of a test.
config.resolver.blockList.push(/[\\/](screenshots|test-results)[\\/]/);
// The preview serves CanvasKit, the browser build of Skia, as an asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
