import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { PagedList } from '@/components/ui/PagedList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useNearbyList, usePosition, type NearbyItem } from '@/hooks/useNearby';
import { RADII_KM, setRadius, usePresenceStore } from '@/store/presence';
import { NearbyCompanyCard, NearbyPersonCard } from './NearbyCards';
import { NearbyNotice, NearbyPlaceholder } from './NearbyStates';
import { RangeCard } from './RangeCard';

const RADIUS_OPTIONS = RADII_KM.map((radiusKm) => ({ value: radiusKm, label: `${radiusKm} km` }));
const TABS = [
  { value: 'companies', label: 'Companies' },
  { value: 'people', label: 'People' },
] as const;

function renderCard(item: NearbyItem): ReactElement {
  return 'user' in item ? <NearbyPersonCard nearby={item} /> : <NearbyCompanyCard nearby={item} />;
}

export function NearbyList(): ReactNode {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('companies');
  const radiusKm = usePresenceStore((state) => state.radiusKm);
  const isFocused = useIsFocused();
  const position = usePosition(isFocused);

  const search = { radiusKm, lastPosition: position.data };
  // The company list loads on both tabs, because it has the counts.
  const companies = useNearbyList('/discovery', { ...search, isEnabled: isFocused });
  const people = useNearbyList('/discovery/people', {
    ...search,
    isEnabled: isFocused && tab === 'people',
  });
  const list = tab === 'people' ? people : companies;
  const placeholder = <NearbyPlaceholder position={position} query={list.query} />;

  return (
    <PagedList
      list={list}
      renderItem={renderCard}
      keyExtractor={(item) => ('user' in item ? item.user.id : item.company.id)}
      emptyState={placeholder}
      ListEmptyComponent={placeholder}
      header={
        <>
          <RangeCard
            firstPage={companies.query.data?.pages[0]}
            isSearching={isFocused && (position.isLoading || companies.query.isLoading)}
          />
          <SegmentedControl
            label="Radius"
            options={RADIUS_OPTIONS}
            value={radiusKm}
            onChange={setRadius}
          />
          <SegmentedControl
            label="Nearby"
            variant="tabs"
            options={TABS}
            value={tab}
            onChange={(value) => setTab(value)}
          />
          <NearbyNotice position={position} query={list.query} />
        </>
      }
    />
  );
}
