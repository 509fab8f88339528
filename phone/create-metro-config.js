const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = function createMetroConfig(projectRoot) {
  // NativeWind's default of 14 px a rem would shrink the 4 px grid and the touch targets.
  return withNativeWind(getDefaultConfig(projectRoot), { input: './global.css', inlineRem: 16 });
};
