const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const initializeSqlJs = require('sql.js');

// Adds real drawing (CanvasKit), real SQL (sql.js) and real HTTP to React Native's environment.
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit();
    this.global.sqlJs = await initializeSqlJs();
    // jest-expo replaces these globals with versions that do no I/O.
    this.global.nodeGlobals = {fetch, FormData, Blob};
  }
};
