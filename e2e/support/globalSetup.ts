import { startBrowserServer } from '../../dev/browser';

export default function startServer() {
  return startBrowserServer(['web']);
}
