import BadgeCheck from 'lucide-react-native/icons/badge-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { QueryView } from '@/components/ui/QueryView';
import { ListRow, SectionTitle } from '@/components/ui/RowGroup';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import {
  useApproveJoinRequest,
  useEndMembership,
  useMemberships,
  type Membership,
} from '@/hooks/useMemberships';
import { formatAge } from '@/lib/dates';
import { showSnackbar } from '@/store/snackbar';
import { PersonIdentity } from './PersonIdentity';

function JoinRequestCard({ request: { id, user, createdAt } }: { request: Membership }): ReactNode {
  const [confirmation, setConfirmation] = useState<'approval' | 'rejection' | null>(null);
  const approval = useApproveJoinRequest();
  const rejection = useEndMembership();

  function approveRequest(): void {
    approval.run(id, () => showSnackbar(`${user.displayName} is now a member.`));
  }

  return (
    <Card>
      <Row gap="lg" wraps>
        <Row style={styles.applicant}>
          <PersonIdentity
            user={user}
            chips={
              <>
                {user.isEmailVerified ? (
                  <Chip icon={BadgeCheck} tone="success" label="Email verified" />
                ) : (
                  <Chip icon={TriangleAlert} tone="warning" label="Email unverified" />
                )}
                <Chip label={formatAge(createdAt)} />
              </>
            }
          />
        </Row>
        <Row gap="sm" style={styles.actions}>
          <Button
            label="Reject"
            aria-label={`Reject ${user.displayName}`}
            variant="secondary"
            style={styles.action}
            onPress={() => setConfirmation('rejection')}
          />
          <Button
            label="Approve"
            aria-label={`Approve ${user.displayName}`}
            style={styles.action}
            isLoading={approval.isPending}
            onPress={user.isEmailVerified ? approveRequest : () => setConfirmation('approval')}
          />
        </Row>
      </Row>
      <ConfirmSheet
        title="Approve an unverified address?"
        message={`${user.displayName} hasn’t proved that ${user.email} is theirs. As a member they can read all of your company’s conversations and leads.`}
        confirmLabel="Approve anyway"
        isDestructive={false}
        isOpen={confirmation === 'approval'}
        isLoading={approval.isPending}
        onConfirm={approveRequest}
        onClose={() => setConfirmation(null)}
      />
      <ConfirmSheet
        title={`Reject ${user.displayName}?`}
        message="They are told that the request was declined, and can ask again."
        confirmLabel="Reject request"
        isOpen={confirmation === 'rejection'}
        isLoading={rejection.isPending}
        onConfirm={() => rejection.run(id)}
        onClose={() => setConfirmation(null)}
      />
    </Card>
  );
}

export function JoinRequests(): ReactNode {
  const { items, query } = useMemberships('pending');
  return (
    <Column gap="sm">
      <SectionTitle>Join requests</SectionTitle>
      <QueryView query={query} skeleton={<RowSkeletons rowCount={1} />}>
        {() =>
          items.length > 0 ? (
            items.map((request) => <JoinRequestCard key={request.id} request={request} />)
          ) : (
            <Card isPadded={false}>
              <ListRow
                icon={UserCheck}
                label="No one is waiting"
                description="Colleagues who ask to join appear here."
              />
            </Card>
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          label="Load more"
          variant="ghost"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Column>
  );
}

// On a wide card the applicant takes the spare width; on a narrow one the buttons wrap below.
const styles = StyleSheet.create({
  applicant: { flexGrow: 100, flexShrink: 1, flexBasis: 280 },
  actions: { flexGrow: 1, flexBasis: 220 },
  action: { flex: 1 },
});
