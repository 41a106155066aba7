import type { ReactNode } from 'react';
import { QueryView } from '@/components/ui/QueryView';
import { SelectField, type SelectFieldProps } from '@/components/ui/SelectField';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { useAccount } from '@/hooks/useAccount';
import { useAllPages } from '@/hooks/useAllPages';
import { useMemberships } from '@/hooks/useMemberships';
import { joinDetails } from '@/lib/text';

/** Its value is the id of another active membership of the admin's company. */
export function SuccessorField(
  props: Omit<SelectFieldProps<string>, 'label' | 'options'>,
): ReactNode {
  const ownUserId = useAccount().user.id;
  const { items, query } = useAllPages(useMemberships('active'));
  const options = items
    .filter(({ user }) => user.id !== ownUserId)
    .map(({ id, user }) => ({
      value: id,
      label: joinDetails(user.displayName, user.title || user.email),
      keywords: [user.email],
    }));

  return (
    <QueryView
      query={{ ...query, data: query.hasNextPage ? undefined : query.data }}
      skeleton={<RowSkeletons rowCount={1} />}
    >
      {() => <SelectField label="New admin" options={options} {...props} />}
    </QueryView>
  );
}
