import Handshake from 'lucide-react-native/icons/handshake';
import Inbox from 'lucide-react-native/icons/inbox';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { ListRow, RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLinkRequests } from '@/hooks/useLinks';
import { useNetworkCounts } from '@/hooks/useNetworkCounts';
import { useTabParam } from '@/hooks/useTabParam';
import { formatCount } from '@/lib/text';
import { LinkRequestCard } from './LinkRequestCard';
import { SUGGESTIONS_ACTION } from './suggestionsAction';

const EMPTY_STATES = {
  incoming: {
    icon: Inbox,
    title: 'No requests to answer',
    message: 'When a company asks to link with yours, it appears here.',
  },
  outgoing: {
    icon: Send,
    title: 'No requests waiting',
    message: 'Requests that your company sends stay here until they’re answered.',
  },
};

export function RequestsPane(): ReactNode {
  const counts = useNetworkCounts();
  const directions = [
    { value: 'incoming', label: 'Incoming', badgeCount: counts?.incomingRequestCount },
    { value: 'outgoing', label: 'Outgoing' },
  ] as const;
  const [direction, setDirection] = useTabParam('direction', directions);
  const requests = useLinkRequests(direction);
  const introductionCount = counts?.incomingIntroductionCount ?? 0;

  const header = (
    <>
      <SegmentedControl
        label="Link requests"
        options={directions}
        value={direction}
        onChange={setDirection}
      />
      {direction === 'incoming' && introductionCount > 0 && (
        <RowGroup>
          <ListRow
            icon={Handshake}
            label={`${formatCount(introductionCount, 'introduction')} to answer`}
            href="/introductions"
          />
        </RowGroup>
      )}
      {direction === 'outgoing' && (
        <RowGroup>
          <ListRow
            icon={Handshake}
            label="Introductions you asked for"
            href="/introductions?direction=outgoing"
          />
        </RowGroup>
      )}
    </>
  );

  return (
    <PagedList
      list={requests}
      header={header}
      keyExtractor={(link) => link.id}
      renderItem={(link) => <LinkRequestCard link={link} />}
      emptyState={<EmptyState {...EMPTY_STATES[direction]} action={SUGGESTIONS_ACTION} />}
    />
  );
}
