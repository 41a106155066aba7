import { createAccountStore } from './accountStorage';

export interface SavedScan {
  companyId: string;
  scannedAt: string;
}

/** The QR cards that were scanned and not yet opened, newest first. */
export const useSavedScanStore = createAccountStore<{ scans: SavedScan[] }>('savedScans', {
  scans: [],
});

export function removeScan(companyId: string): void {
  useSavedScanStore.setState(({ scans }) => ({
    scans: scans.filter((scan) => scan.companyId !== companyId),
  }));
}

export function saveScan(companyId: string, scannedAt = new Date().toISOString()): void {
  removeScan(companyId);
  useSavedScanStore.setState(({ scans }) => ({ scans: [{ companyId, scannedAt }, ...scans] }));
}
