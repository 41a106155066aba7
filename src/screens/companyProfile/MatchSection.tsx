import type { ReactNode } from 'react';
import { listMatchReasons, MatchReasons } from '@/components/matching/MatchReasons';
import { ScoreRing } from '@/components/matching/ScoreRing';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/RowGroup';
import { Column, Row } from '@/components/ui/Stack';
import type { CompanyProfile } from '@/hooks/useCompanyProfile';
import { SharedConnections } from './SharedConnections';

export function MatchSection({ profile }: { profile: CompanyProfile }): ReactNode {
  if (!profile.match || listMatchReasons(profile.match.reasons).length === 0) return null;
  const { score, reasons } = profile.match;

  return (
    <Column gap="sm">
      <SectionTitle>Why you match</SectionTitle>
      <Card gap="md">
        <Row gap="md">
          <ScoreRing score={score} />
          <Column isFlexible>
            <MatchReasons reasons={reasons} />
          </Column>
        </Row>
        {reasons.sharedConnectionCount > 0 && (
          <SharedConnections profile={profile} totalCount={reasons.sharedConnectionCount} />
        )}
      </Card>
    </Column>
  );
}
