export default function stopServer() {
  return globalThis.stopUiTestServer();
}
