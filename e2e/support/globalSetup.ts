import { startBrowserServer } from '../../dev/browser';
import { seedDemoData } from '../../dev/testData';

export default async function startServer() {
  const stopServer = await startBrowserServer(['web']);
  await seedDemoData();
  return stopServer;
}
