import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { SectionTitle } from '@/components/ui/RowGroup';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import type { CompanyProfile } from '@/hooks/useCompanyProfile';

/** A description of at most this length is always shown in full. */
const MAX_UNCOLLAPSED_LENGTH = 600;
const COLLAPSED_LINE_COUNT = 5;

function Description({ text }: { text: string }): ReactNode {
  const [isCollapsed, setIsCollapsed] = useState(text.length > MAX_UNCOLLAPSED_LENGTH);
  return (
    <Column>
      <Text
        selectable
        color="secondaryText"
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </Text>
      {isCollapsed && (
        <Button label="Read more" variant="ghost" onPress={() => setIsCollapsed(false)} />
      )}
    </Column>
  );
}

interface TagListProps {
  title: string;
  tags: string[];
  matchingTags?: string[];
  /** The tone of the reason chip that these tags explain. */
  matchTone: Tone;
}

function TagList({ title, tags, matchingTags = [], matchTone }: TagListProps): ReactNode {
  if (tags.length === 0) return null;
  const otherTags = tags.filter((tag) => !matchingTags.includes(tag));
  return (
    <Column gap="sm">
      <Text variant="label" headingLevel={3}>
        {title}
      </Text>
      <Row gap="sm" wraps>
        {matchingTags.map((tag) => (
          <Chip key={tag} label={tag} size="regular" tone={matchTone} icon={Check} />
        ))}
        {otherTags.map((tag) => (
          <Chip key={tag} label={tag} size="regular" />
        ))}
      </Row>
    </Column>
  );
}

export function AboutSection({ profile }: { profile: CompanyProfile }): ReactNode {
  const { description, offerings, needs, match } = profile;
  if (description === '' && offerings.length + needs.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionTitle>About</SectionTitle>
      <Card gap="lg">
        {description !== '' && <Description text={description} />}
        <TagList
          title="We offer"
          tags={offerings}
          matchingTags={match?.reasons.supplierTags}
          matchTone="accent"
        />
        <TagList
          title="We need"
          tags={needs}
          matchingTags={match?.reasons.customerTags}
          matchTone="success"
        />
      </Card>
    </Column>
  );
}
