const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { withBrowserBuilds } = require('./plugins/browserBuilds');
const { NATIVEWIND } = require('./plugins/nativewindOptions');
const { withOfflineApp } = require('./plugins/offlineApp');

const config = getDefaultConfig(__dirname);
// The browser's QR decoder is bundled, so that it works offline.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(withOfflineApp(withBrowserBuilds(config)), NATIVEWIND);
