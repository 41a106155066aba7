import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/RowGroup';
import { useMember } from '@/hooks/useAccount';

/** Shows the company's badge, or what the admin can do to get one. */
export function VerifiedDomainRow(): ReactNode {
  const { company, user } = useMember();
  if (company.verifiedDomain !== null) {
    return (
      <ListRow
        leading={<Icon icon={BadgeCheck} color="success" />}
        label={company.verifiedDomain}
        description="Verified domain, shown on your profile"
      />
    );
  }
  return user.isEmailVerified ? (
    <ListRow
      icon={BadgeCheck}
      label="No verified domain"
      description="The badge needs an admin with a verified address at your company’s own domain."
    />
  ) : (
    <ListRow
      icon={BadgeCheck}
      label="Get a verified domain"
      description="Verify your work email to show its domain as a badge."
      href="/settings"
    />
  );
}
