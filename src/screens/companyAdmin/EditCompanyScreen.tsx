import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CompanyForm } from '@/components/companyForm/CompanyForm';
import {
  getChangedFields,
  getCompanyFormValues,
  type CompanyFields,
} from '@/components/companyForm/companyFormValues';
import { FeatureGate } from '@/components/navigation/FeatureGate';
import { QueryView } from '@/components/ui/QueryView';
import { goBack, Screen, ScreenScroll } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { useMember } from '@/hooks/useAccount';
import { useUpdateCompany } from '@/hooks/useCompanyEditing';
import { useCompanyProfile, type CompanyProfile } from '@/hooks/useCompanyProfile';
import { showSnackbar } from '@/store/snackbar';

const TITLE = 'Edit profile';

function EditCompanyForm({ company }: { company: CompanyProfile }): ReactNode {
  const [initialValues] = useState(() => getCompanyFormValues(company));
  const form = useForm({ defaultValues: initialValues });
  const updateCompany = useUpdateCompany(company.id);

  async function saveProfile(fields: CompanyFields): Promise<void> {
    await updateCompany.runAsync(getChangedFields(initialValues, fields));
    showSnackbar('Profile saved.');
    goBack('/company-admin');
  }

  return (
    <CompanyForm
      form={form}
      companyId={company.id}
      submitLabel="Save changes"
      onSubmit={saveProfile}
    />
  );
}

export function EditCompanyScreen(): ReactNode {
  const profile = useCompanyProfile(useMember().company.id);
  // The form reads its values once, so it must not start from a cached profile that is out of date.
  const [wasStale] = useState(profile.isStale);
  const isAwaitingRefetch = wasStale && !profile.isFetchedAfterMount;

  return (
    <FeatureGate title={TITLE} isAdminOnly>
      <Screen title={TITLE} backHref="/company-admin">
        <ScreenScroll>
          <QueryView
            query={{ ...profile, data: isAwaitingRefetch ? undefined : profile.data }}
            skeleton={<Spinner />}
          >
            {(company) => <EditCompanyForm company={company} />}
          </QueryView>
        </ScreenScroll>
      </Screen>
    </FeatureGate>
  );
}
