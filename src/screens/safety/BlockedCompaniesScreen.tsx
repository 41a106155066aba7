import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { FeatureGate } from '@/components/navigation/FeatureGate';
import { CompanyLogo } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBlockedCompanies, useCompanyBlockAction } from '@/hooks/useBlocks';
import { BlockRow } from './BlockRow';

const TITLE = 'Blocked companies';

function BlockedCompanyRow({ company, createdAt }: Schemas['CompanyBlock']): ReactNode {
  const unblockCompany = useCompanyBlockAction('unblock');
  return (
    <BlockRow
      name={company.name}
      avatar={<CompanyLogo company={company} size={44} />}
      createdAt={createdAt}
      isLoading={unblockCompany.isPending}
      onUnblock={() => unblockCompany.run(company)}
    />
  );
}

function BlockedCompanyList(): ReactNode {
  const blocks = useBlockedCompanies();
  return (
    <PagedList
      list={blocks}
      header={
        blocks.items.length > 0 && (
          <Text variant="small" color="mutedText">
            These companies and yours can’t find or contact each other. Unblocking doesn’t restore a
            link.
          </Text>
        )
      }
      keyExtractor={({ company }) => company.id}
      renderItem={(block) => <BlockedCompanyRow key={block.company.id} {...block} />}
      emptyState={
        <EmptyState
          icon={ShieldCheck}
          title="No blocked companies"
          message="To block a company, open the options on its profile."
        />
      }
    />
  );
}

export function BlockedCompaniesScreen(): ReactNode {
  return (
    <FeatureGate title={TITLE} isAdminOnly>
      <Screen title={TITLE} backHref="/company-admin">
        <BlockedCompanyList />
      </Screen>
    </FeatureGate>
  );
}
