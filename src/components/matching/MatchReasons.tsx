import type { ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import type { Tone } from '@/constants/theme';
import { formatCount } from '@/lib/text';

type Reasons = Schemas['MatchReasons'];

/** Returns the reasons that apply, strongest first. */
export function listMatchReasons(reasons: Reasons): { label: string; tone: Tone }[] {
  const { customerTags, supplierTags, isSameIndustry, sharedConnectionCount, isSameCity } = reasons;
  const candidates = [
    { isApplicable: customerTags.length > 0, label: 'Needs what you offer', tone: 'success' },
    { isApplicable: supplierTags.length > 0, label: 'Offers what you need', tone: 'accent' },
    {
      isApplicable: sharedConnectionCount > 0,
      label: formatCount(sharedConnectionCount, 'shared connection'),
      tone: 'neutral',
    },
    { isApplicable: isSameIndustry, label: 'Same industry', tone: 'neutral' },
    { isApplicable: isSameCity, label: 'Same city', tone: 'neutral' },
  ] as const;
  return candidates.filter(({ isApplicable }) => isApplicable);
}

/** The chips that say why a company matches. Renders nothing when no reason applies. */
export function MatchReasons({ reasons }: { reasons: Reasons }): ReactNode {
  const chips = listMatchReasons(reasons);
  if (chips.length === 0) return null;
  return (
    <Row wraps style={{ gap: 6 }}>
      {chips.map(({ label, tone }) => (
        <Chip key={label} label={label} tone={tone} />
      ))}
    </Row>
  );
}
