import { startUiTestServer } from '../../dev/uiTestServer';

export default async function startServer() {
  globalThis.stopUiTestServer = await startUiTestServer();
}
