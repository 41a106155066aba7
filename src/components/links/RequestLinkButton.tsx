import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Link2 from 'lucide-react-native/icons/link-2';
import { useState, type ReactNode } from 'react';
import type { CompanySummary } from '@/api/types';
import { Button, type ButtonProps } from '@/components/ui/Button';
import type { LinkState } from '@/hooks/useLinks';
import { formatDate } from '@/lib/dates';
import { RequestLinkSheet } from './RequestLinkSheet';

interface RequestLinkButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'style'> {
  company: CompanySummary;
  /** Without one, the companies are taken to be unlinked. */
  linkState?: LinkState;
}

/** Returns the props of the button that replaces Request link, or undefined when a request is possible. */
function getStateButtonProps({ linkStatus, canRequestAt }: LinkState): ButtonProps | undefined {
  if (linkStatus === 'linked') return { label: 'Linked', icon: Check };
  if (linkStatus === 'outgoing') return { label: 'Requested', icon: Clock };
  if (linkStatus === 'incoming') return { label: 'View request', icon: Link2, variant: 'tinted' };
  if (canRequestAt) return { label: `Try again on ${formatDate(canRequestAt)}`, icon: Clock };
  return undefined;
}

/** Opens the note sheet. In any other link state it names that state and opens the profile. */
export function RequestLinkButton({
  company,
  linkState,
  ...buttonProps
}: RequestLinkButtonProps): ReactNode {
  // The id, not a flag, because a list reuses this component for other companies.
  const [sheetCompanyId, setSheetCompanyId] = useState<string | null>(null);
  if (linkState?.linkStatus === 'own') return null;
  const stateButtonProps = linkState && getStateButtonProps(linkState);

  return (
    <>
      {stateButtonProps ? (
        <Button
          {...buttonProps}
          variant="secondary"
          href={`/companies/${company.id}`}
          {...stateButtonProps}
        />
      ) : (
        <Button
          {...buttonProps}
          label="Request link"
          icon={Link2}
          onPress={() => setSheetCompanyId(company.id)}
        />
      )}
      {sheetCompanyId === company.id && (
        <RequestLinkSheet company={company} onClose={() => setSheetCompanyId(null)} />
      )}
    </>
  );
}
