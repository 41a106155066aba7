import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FIELD_LIMITS } from '@/api/generated/constants';
import { CompanyLogo } from '@/components/ui/Avatar';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow, RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { INDUSTRY_LABELS } from '@/constants/labels';
import { UNLISTED_COMPANY_LABEL } from '@/constants/leads';
import { useMember } from '@/hooks/useAccount';
import { useCompanySearch } from '@/hooks/useCompanySearch';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { joinDetails } from '@/lib/text';

const MAX_RESULT_COUNT = 4;

/** A name is known to be missing from Firmkin only after a successful search. */
function describeTypedName(isSearching: boolean, hasSearchFailed: boolean): string {
  if (isSearching) return 'Looking for it on Firmkin…';
  return hasSearchFailed ? 'Couldn’t check whether it’s on Firmkin' : UNLISTED_COMPANY_LABEL;
}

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
  const query = useDebouncedValue(companyName);
  const search = useCompanySearch({ query, scope: 'name' });
  const isSearching = query !== companyName || search.query.isFetching;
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
            description={describeTypedName(isSearching, search.query.isError)}
            trailing={(isSearching || isSaving) && <Spinner />}
            disabled={isSaving}
            onPress={() => void handleSubmit((values) => onPick(values))()}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
