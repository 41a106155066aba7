import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CompanyForm } from '@/components/companyForm/CompanyForm';
import { getCompanyFormValues } from '@/components/companyForm/companyFormValues';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useCreateCompany } from '@/hooks/useCompanyEditing';
import { SameNameNotice } from './SameNameNotice';

export function CreateCompanyScreen(): ReactNode {
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  const [id] = useState(randomUUID);
  const form = useForm({ defaultValues: { ...getCompanyFormValues(), name } });
  const createCompany = useCreateCompany();

  return (
    <Screen title="Create a company" backHref="/setup">
      <ScreenScroll>
        <CompanyForm
          form={form}
          companyId={id}
          nameNotice={<SameNameNotice control={form.control} />}
          submitLabel="Create company"
          onSubmit={(fields) => createCompany.runAsync({ ...fields, id })}
        />
      </ScreenScroll>
    </Screen>
  );
}
