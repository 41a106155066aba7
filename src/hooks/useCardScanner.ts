import { useRef } from 'react';
import { probeServer } from '@/api/connectivity';
import { parseCardUrl } from '@/lib/cardUrl';
import { useNetworkStore } from '@/store/network';
import { saveScan } from '@/store/savedScans';
import { showSnackbar } from '@/store/snackbar';
import { openScan } from './usePendingScan';

async function openOrSaveCard(companyId: string): Promise<void> {
  // Saved first: a connection that drops every request is detected only by the probe.
  saveScan(companyId);
  if (!useNetworkStore.getState().isOffline && (await probeServer())) openScan(companyId);
  else showSnackbar('Card saved. Open it when you’re back online.');
}

/** Returns the handler for the camera's codes. It ignores the repeats of consecutive frames. */
export function useCardScanner(webUrl: string): (text: string) => void {
  const lastText = useRef<string>(null);

  return function handleScan(text) {
    if (text === lastText.current) return;
    lastText.current = text;
    const companyId = parseCardUrl(webUrl, text);
    if (companyId) void openOrSaveCard(companyId);
    else showSnackbar('This code isn’t a Firmkin card.');
  };
}
