import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLayout } from '@/hooks/useLayout';
import { useTabParam } from '@/hooks/useTabParam';
import { InterestedCompanies } from './InterestedCompanies';
import { LeadActions } from './LeadActions';
import { LeadBoard } from './LeadBoard';
import { LeadList } from './LeadList';
import { useLeadFilter } from './useLeadFilter';

const TABS = [
  { value: 'pipeline', label: 'Pipeline' },
  { value: 'interested', label: 'Interested in you' },
] as const;

export function LeadsScreen(): ReactNode {
  const { hasSidebar } = useLayout();
  const [tab, setTab] = useTabParam('tab', TABS);
  const filter = useLeadFilter();
  const Pipeline = hasSidebar ? LeadBoard : LeadList;

  return (
    <Screen
      title="Leads"
      backHref="/menu"
      isInSidebar
      width={hasSidebar ? 'wide' : 'content'}
      actions={<LeadActions />}
      toolbar={
        <SegmentedControl
          label="Leads"
          variant="tabs"
          options={TABS}
          value={tab}
          onChange={setTab}
        />
      }
    >
      {tab === 'interested' ? <InterestedCompanies /> : <Pipeline filter={filter} />}
    </Screen>
  );
}
