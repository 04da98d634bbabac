const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** jest-expo replaces `fetch` with a stub, so Node's implementation is passed in under another name. */
module.exports = class ScreenTestEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.titlePrefix = config.projectConfig.testEnvironmentOptions.titlePrefix ?? '';
  }

  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, Headers, Request, Response };
  }

  /** Jest's own `testNamePattern` cannot differ between projects. */
  handleTestEvent({ name, test }) {
    if (name === 'test_start' && !test.name.startsWith(this.titlePrefix)) {
      test.mode = 'skip';
    }
  }
};
