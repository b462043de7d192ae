const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser preview serves Lottie's player itself instead of loading it from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
