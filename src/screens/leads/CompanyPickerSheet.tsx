import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FIELD_LIMITS } from '@/api/generated/constants';
import { CompanyLogo } from '@/components/ui/Avatar';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow, RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { INDUSTRY_LABELS } from '@/constants/labels';
import { UNLISTED_COMPANY_LABEL } from '@/constants/leads';
import { useMember } from '@/hooks/useAccount';
import { useCompanySearch } from '@/hooks/useCompanySearch';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { joinDetails } from '@/lib/text';

const MAX_RESULT_COUNT = 4;

interface CompanyPickerSheetProps {
  title: string;
  initialName?: string;
  isSaving: boolean;
  onPick(company: { companyId: string } | { companyName: string }): void;
  onClose(): void;
}

/** Picks a company on Firmkin by its name, or takes the name as typed. */
export function CompanyPickerSheet({
  title,
  initialName = '',
  isSaving,
  onPick,
  onClose,
}: CompanyPickerSheetProps): ReactNode {
  const ownCompanyId = useMember().company.id;
  const { control, handleSubmit } = useForm({ defaultValues: { companyName: initialName } });
  const companyName = useWatch({ control, name: 'companyName' }).trim();
  const search = useCompanySearch({ query: useDebouncedValue(companyName), scope: 'name' });
  const companies = search.items.filter(({ id }) => id !== ownCompanyId).slice(0, MAX_RESULT_COUNT);

  return (
    <Sheet title={title} isOpen onClose={onClose}>
      <FormTextField
        control={control}
        name="companyName"
        limits={FIELD_LIMITS.CreateLeadRequest.companyName}
        label="Company name"
        hint="It doesn’t have to be on Firmkin. Only your company sees its leads."
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="search"
      />
      {companies.length > 0 && (
        <RowGroup title="On Firmkin">
          {companies.map((company) => (
            <ListRow
              key={company.id}
              leading={<CompanyLogo company={company} size={36} />}
              label={company.name}
              description={joinDetails(INDUSTRY_LABELS[company.industry], company.city)}
              disabled={isSaving}
              onPress={() => onPick({ companyId: company.id })}
            />
          ))}
        </RowGroup>
      )}
      {companyName !== '' && (
        <RowGroup>
          <ListRow
            icon={Plus}
            label={`Save as “${companyName}”`}
            description={UNLISTED_COMPANY_LABEL}
            disabled={isSaving}
            onPress={() => void handleSubmit((values) => onPick(values))()}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
