const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// In the browser, SQLite and the barcode decoder are WebAssembly files that ship with the app.
config.resolver.assetExts.push("wasm");

module.exports = config;
