import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIntroductions } from '@/hooks/useIntroductions';
import { useNetworkCounts } from '@/hooks/useNetworkCounts';
import { useTabParam } from '@/hooks/useTabParam';
import { IncomingIntroductionCard } from './IncomingIntroductionCard';
import { OutgoingIntroductionCard } from './OutgoingIntroductionCard';

const EMPTY_STATES = {
  incoming: {
    title: 'No introductions to make',
    message: 'Your connections can ask you to introduce them to each other.',
    action: { label: 'See connections', href: '/network?tab=connections' },
  },
  outgoing: {
    title: 'No introductions asked for',
    message: 'Open a company that shares a connection with you, and ask for an introduction.',
    action: { label: 'See suggestions', href: '/network?tab=suggestions' },
  },
};

export function IntroductionsScreen(): ReactNode {
  const incomingCount = useNetworkCounts()?.incomingIntroductionCount;
  const directions = [
    { value: 'incoming', label: 'Asked of you', badgeCount: incomingCount },
    { value: 'outgoing', label: 'Asked by you' },
  ] as const;
  const [direction, setDirection] = useTabParam('direction', directions);
  const introductions = useIntroductions(direction);
  const IntroductionCard =
    direction === 'incoming' ? IncomingIntroductionCard : OutgoingIntroductionCard;

  return (
    <Screen
      title="Introductions"
      backHref="/menu"
      isInSidebar
      toolbar={
        <SegmentedControl
          variant="tabs"
          label="Introductions"
          options={directions}
          value={direction}
          onChange={setDirection}
        />
      }
    >
      <PagedList
        key={direction}
        list={introductions}
        keyExtractor={({ id }) => id}
        renderItem={(introduction) => <IntroductionCard introduction={introduction} />}
        emptyState={<EmptyState icon={Handshake} {...EMPTY_STATES[direction]} />}
      />
    </Screen>
  );
}
