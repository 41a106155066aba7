import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

function TagLine({ label, tags }: { label: string; tags: string[] }): ReactNode {
  if (tags.length === 0) return null;
  return (
    <Text variant="small" color="mutedText">
      {label} <Text variant="label">{tags.join(', ')}</Text>
    </Text>
  );
}

/** Names the needs and offerings of a company that match the viewer or a search. */
export function MatchingTags({
  needs,
  offerings,
}: {
  needs: string[];
  offerings: string[];
}): ReactNode {
  if (needs.length + offerings.length === 0) return null;
  return (
    <Column gap="xs">
      <TagLine label="Needs" tags={needs} />
      <TagLine label="Offers" tags={offerings} />
    </Column>
  );
}
