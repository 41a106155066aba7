import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { CompanySummary, Schemas } from '@/api/types';
import { CompanyLink } from '@/components/companies/CompanyIdentity';
import { SaveLeadButton } from '@/components/leads/SaveLeadButton';
import { RequestLinkButton } from '@/components/links/RequestLinkButton';
import { MatchingTags } from '@/components/matching/MatchingTags';
import { MatchReasons } from '@/components/matching/MatchReasons';
import { ScoreRing } from '@/components/matching/ScoreRing';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { useLayout } from '@/hooks/useLayout';
import { useDismissSuggestion, useRestoreSuggestion } from '@/hooks/useSuggestions';
import { showSnackbar } from '@/store/snackbar';

function DismissButton({ company }: { company: CompanySummary }): ReactNode {
  const { hasSidebar } = useLayout();
  const dismissSuggestion = useDismissSuggestion();
  const restoreSuggestion = useRestoreSuggestion();

  function dismissCompany(): void {
    dismissSuggestion.run(company.id, () =>
      showSnackbar(`${company.name} dismissed for your company.`, {
        label: 'Undo',
        onPress: () => restoreSuggestion.run(company.id),
      }),
    );
  }

  const props = {
    label: 'Dismiss',
    'aria-label': `Dismiss ${company.name}`,
    isLoading: dismissSuggestion.isPending,
    onPress: dismissCompany,
  };
  return hasSidebar ? (
    <Button {...props} variant="ghost" style={{ marginLeft: 'auto' }} />
  ) : (
    <IconButton {...props} icon={X} variant="secondary" />
  );
}

export function SuggestionCard({ suggestion }: { suggestion: Schemas['Suggestion'] }): ReactNode {
  const { hasSidebar } = useLayout();
  const { company, score, reasons, linkState } = suggestion;
  return (
    <Card gap="md">
      <Row gap="md">
        <CompanyLink company={company} />
        <ScoreRing score={score} />
      </Row>
      <MatchReasons reasons={reasons} />
      <MatchingTags needs={reasons.customerTags} offerings={reasons.supplierTags} />
      {/* The key resets the buttons' state when the list reuses this card for another company. */}
      <Row key={company.id} gap="sm">
        <RequestLinkButton
          company={company}
          linkState={linkState}
          variant="tinted"
          style={!hasSidebar && { flex: 1 }}
        />
        <SaveLeadButton company={company} isIconOnly={!hasSidebar} />
        <DismissButton company={company} />
      </Row>
    </Card>
  );
}
