import { useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { CompanySummary } from '@/api/types';
import { CompanyIdentity } from '@/components/companies/CompanyIdentity';
import type { CompanyFormValues } from '@/components/companyForm/companyFormValues';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useSameNameCompanies } from '@/hooks/useCompanyEditing';
import { useColors } from '@/hooks/useTheme';
import { JoinRequestSheet } from './JoinRequestSheet';

/** Offers to join a company that already has the form's name in the form's country. */
export function SameNameNotice({ control }: { control: Control<CompanyFormValues> }): ReactNode {
  const colors = useColors();
  const [name, country] = useWatch({ control, name: ['name', 'country'] });
  const companies = useSameNameCompanies(name, country);
  const [selectedCompany, setSelectedCompany] = useState<CompanySummary | null>(null);
  if (companies.length === 0) return null;

  return (
    <Card gap="md" style={{ borderColor: colors.accentFill }}>
      <Column role="status">
        <Text variant="label">This name is already on Firmkin</Text>
        <Text variant="small" color="mutedText">
          If it’s a different company, continue below.
        </Text>
      </Column>
      {companies.map((company) => (
        <Column key={company.id} gap="md">
          <Row>
            <CompanyIdentity company={company} />
          </Row>
          <Button
            label="Join it instead"
            variant="tinted"
            onPress={() => setSelectedCompany(company)}
          />
        </Column>
      ))}
      {selectedCompany && (
        <JoinRequestSheet company={selectedCompany} onClose={() => setSelectedCompany(null)} />
      )}
    </Card>
  );
}
