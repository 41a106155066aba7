import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { CompanyIdentity } from '@/components/companies/CompanyIdentity';
import { TabScreen } from '@/components/navigation/TabScreen';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow, RowGroup } from '@/components/ui/RowGroup';
import { ScreenScroll } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { NAVIGATION, type NavigationEntry } from '@/constants/navigation';
import { useMember } from '@/hooks/useAccount';
import { getAvailabilityLabel, useNavigationSections } from '@/hooks/useNavigationEntries';
import { joinDetails } from '@/lib/text';

function sortAvailableFirst(entries: NavigationEntry[]): NavigationEntry[] {
  return [
    ...entries.filter((entry) => !getAvailabilityLabel(entry)),
    ...entries.filter((entry) => getAvailabilityLabel(entry)),
  ];
}

function MenuRow({ entry }: { entry: NavigationEntry }): ReactNode {
  const availabilityLabel = getAvailabilityLabel(entry);
  return (
    <ListRow
      icon={entry.icon}
      label={entry.label}
      value={availabilityLabel}
      href={availabilityLabel ? undefined : entry.href}
    />
  );
}

export function MenuScreen(): ReactNode {
  const { user, company, isAdmin } = useMember();
  const sections = useNavigationSections();

  return (
    <TabScreen title="Menu">
      <ScreenScroll>
        <TouchableCard href={`/companies/${company.id}`} aria-label="Your company profile">
          <Row gap="sm">
            <CompanyIdentity
              company={company}
              logoSize={56}
              subtitle={joinDetails(user.displayName, isAdmin ? 'Admin' : 'Member')}
            />
            <Icon icon={ChevronRight} size={18} />
          </Row>
        </TouchableCard>
        <RowGroup title="Meet in person">
          <MenuRow entry={NAVIGATION.qrCard} />
          <MenuRow entry={NAVIGATION.scan} />
        </RowGroup>
        {sections.map(({ title, entries }) => (
          <RowGroup key={title} title={title}>
            {sortAvailableFirst(entries).map((entry) => (
              <MenuRow key={entry.label} entry={entry} />
            ))}
          </RowGroup>
        ))}
        <RowGroup title="Account">
          <MenuRow entry={NAVIGATION.settings} />
        </RowGroup>
      </ScreenScroll>
    </TabScreen>
  );
}
