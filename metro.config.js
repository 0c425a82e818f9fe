const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { NATIVEWIND } = require('./plugins/nativewindOptions');
const { withOfflineApp } = require('./plugins/offlineApp');

module.exports = withNativeWind(withOfflineApp(getDefaultConfig(__dirname)), NATIVEWIND);
