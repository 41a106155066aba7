const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const WebSocket = require('ws');

/** Keeps Node's networking, which the Expo preset replaces with stubs, for the setup file. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  constructor(...args) {
    super(...args);
    this.global.nodeNetworking = {
      fetch,
      Request,
      Response,
      Headers,
      FormData,
      Blob,
      File,
      AbortController,
      AbortSignal,
      WebSocket,
    };
  }
};
