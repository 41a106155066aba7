import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TabScreen } from '@/components/navigation/TabScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { useIncomingRequestCount } from '@/hooks/useIncomingRequestCount';
import { useIsNarrow } from '@/hooks/useIsNarrow';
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
  const isNarrow = useIsNarrow();

  return (
    <TabScreen
      title="Network"
      toolbar={
        // A narrow window has room for the three labels and the badge only without the gutter.
        <View style={isNarrow && { marginHorizontal: -SPACING.lg }}>
          <SegmentedControl
            variant="tabs"
            label="Network"
            options={tabs}
            value={tab}
            onChange={setTab}
          />
        </View>
      }
    >
      {tab === 'suggestions' && <SuggestionsPane />}
      {tab === 'requests' && <RequestsPane />}
      {tab === 'connections' && <ConnectionsPane />}
    </TabScreen>
  );
}
