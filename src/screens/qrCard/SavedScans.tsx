import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { CompanyLogo } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, RowGroup } from '@/components/ui/RowGroup';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useCompanyProfile } from '@/hooks/useCompanyProfile';
import { openScan } from '@/hooks/usePendingScan';
import { formatMoment } from '@/lib/dates';
import { useNetworkStore } from '@/store/network';
import { removeScan, saveScan, useSavedScanStore, type SavedScan } from '@/store/savedScans';
import { showSnackbar } from '@/store/snackbar';

function SavedScanRow({ scan }: { scan: SavedScan }): ReactNode {
  const { companyId, scannedAt } = scan;
  const company = useCompanyProfile(companyId).data;
  const isOffline = useNetworkStore((state) => state.isOffline);
  const label = company?.name ?? 'Company card';

  function removeWithUndo(): void {
    removeScan(companyId);
    showSnackbar('Card removed.', { label: 'Undo', onPress: () => saveScan(companyId, scannedAt) });
  }

  return (
    <Row style={{ paddingRight: SPACING.xs }}>
      <Column isFlexible>
        <ListRow
          label={label}
          description={`Scanned ${formatMoment(scannedAt)}`}
          icon={QrCodeIcon}
          leading={company && <CompanyLogo company={company} size={40} />}
          onPress={isOffline ? undefined : () => openScan(companyId)}
        />
      </Column>
      <IconButton icon={X} label={`Remove ${label}`} onPress={removeWithUndo} />
    </Row>
  );
}

export function SavedScans(): ReactNode {
  const scans = useSavedScanStore((state) => state.scans);
  if (scans.length === 0) return null;
  return (
    <RowGroup title="Saved cards" footer="They stay here until you’re online and open them.">
      {scans.map((scan) => (
        <SavedScanRow key={scan.companyId} scan={scan} />
      ))}
    </RowGroup>
  );
}
