import ReactNativeEnvironment from 'react-native/jest/react-native-env.js';
import { register } from 'tsx/esm/api';

const typescriptLoader = register({ namespace: 'test-server' });

/** Runs a real server outside Jest's module sandbox and exposes it to the test file as `testServer`. */
export default class ServerEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { startTestServer } = await typescriptLoader.import(
      '../../support/test-server.ts',
      import.meta.url,
    );
    this.server = await startTestServer();
    this.global.testServer = this.server;
  }

  async teardown() {
    await super.teardown();
    await this.server?.stop();
  }
}
