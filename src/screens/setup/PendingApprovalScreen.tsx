import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { VerificationNotice } from '@/components/account/VerificationNotice';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { CompanyIdentity } from '@/components/companies/CompanyIdentity';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/theme';
import { useEndMembership } from '@/hooks/useMemberships';
import { useSupportLinks } from '@/hooks/useSupportLinks';
import { formatMoment } from '@/lib/dates';
import { AccountFooter } from './AccountFooter';

export function PendingApprovalScreen({
  membership,
}: {
  membership: Schemas['OwnMembership'];
}): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const supportEmail = useSupportLinks().data?.supportEmail;
  const endMembership = useEndMembership();

  return (
    <AuthScreen
      title="Pending approval"
      subtitle="The company’s admins have your request. Firmkin opens by itself when one of them approves it."
    >
      <OfflineBanner borderRadius={RADII.control} />
      <Card gap="md">
        <Row>
          <CompanyIdentity company={membership.company} logoSize={56} />
        </Row>
        <Row>
          <Chip
            icon={Clock}
            tone="warning"
            label={`Requested ${formatMoment(membership.createdAt)}`}
          />
        </Row>
        {Boolean(supportEmail) && (
          <Text variant="small" color="mutedText" selectable>
            Has its only admin left the company? Write to {supportEmail}.
          </Text>
        )}
      </Card>
      <VerificationNotice />
      <Button
        label="Withdraw request"
        variant="secondary"
        size="large"
        onPress={() => setIsConfirming(true)}
      />
      <AccountFooter />
      <ConfirmSheet
        title="Withdraw your request?"
        message={`You can then create a company, join another one or ask ${membership.company.name} again.`}
        confirmLabel="Withdraw"
        isOpen={isConfirming}
        isLoading={endMembership.isPending}
        onConfirm={() => endMembership.run(membership.id)}
        onClose={() => setIsConfirming(false)}
      />
    </AuthScreen>
  );
}
