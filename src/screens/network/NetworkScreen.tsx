import type { ReactNode } from 'react';
import { TabScreen } from '@/components/navigation/TabScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIncomingRequestCount } from '@/hooks/useIncomingRequestCount';
import { useTabParam } from '@/hooks/useTabParam';
import { ConnectionsPane } from './ConnectionsPane';
import { RequestsPane } from './RequestsPane';
import { SuggestionsPane } from './SuggestionsPane';

export function NetworkScreen(): ReactNode {
  const tabs = [
    { value: 'suggestions', label: 'Suggestions' },
    { value: 'requests', label: 'Requests', badgeCount: useIncomingRequestCount() },
    { value: 'connections', label: 'Connections' },
  ] as const;
  const [tab, setTab] = useTabParam('tab', tabs);

  return (
    <TabScreen
      title="Network"
      toolbar={
        <SegmentedControl
          variant="tabs"
          label="Network"
          options={tabs}
          value={tab}
          onChange={setTab}
        />
      }
    >
      {tab === 'suggestions' && <SuggestionsPane />}
      {tab === 'requests' && <RequestsPane />}
      {tab === 'connections' && <ConnectionsPane />}
    </TabScreen>
  );
}
