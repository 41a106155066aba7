import { Children, type ReactNode } from 'react';
import { Controller, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FIELD_LIMITS } from '@/api/generated/constants';
import { CountryField } from '@/components/companies/CountryField';
import { IndustryField } from '@/components/companies/IndustryField';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { SelectField } from '@/components/ui/SelectField';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SIZE_BAND_OPTIONS } from '@/constants/companyOptions';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useImageUpload } from '@/hooks/useImageUpload';
import {
  toCompanyFields,
  type CompanyFields,
  type CompanyFormValues,
  type LogoValue,
} from './companyFormValues';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { LogoField } from './LogoField';
import { TagField } from './TagField';

const LIMITS = FIELD_LIMITS.CreateCompanyRequest;

interface CompanyFormProps {
  form: UseFormReturn<CompanyFormValues>;
  /** Gives the initials their color while there is no logo. */
  companyId: string;
  /** Shown below the name and country. */
  nameNotice?: ReactNode;
  submitLabel: string;
  onSubmit(fields: CompanyFields): Promise<unknown>;
}

/** Side by side where both fit, and otherwise stacked. */
function FieldPair({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="lg" align="flex-start" wraps>
      {Children.map(children, (child) => (
        <View style={styles.pairItem}>{child}</View>
      ))}
    </Row>
  );
}

/** The fields of a company profile, for the content of a `ScreenScroll`. */
export function CompanyForm({
  form,
  companyId,
  nameNotice,
  submitLabel,
  onSubmit,
}: CompanyFormProps): ReactNode {
  const { control } = form;
  const { errors, isDirty, isSubmitSuccessful } = useFormState({ control });
  const [name, logo] = useWatch({ control, name: ['name', 'logo'] });
  const { submit, isSubmitting } = useFormSubmit(form, (values) =>
    onSubmit(toCompanyFields(values)),
  );

  function setLogo(value: LogoValue): void {
    form.setValue('logo', value, { shouldDirty: true });
  }
  const logoUpload = useImageUpload(({ id, url }) => setLogo({ imageId: id, url }));

  return (
    <>
      <LogoField
        company={{ id: companyId, name: name.trim(), logoUrl: logo.url }}
        upload={logoUpload}
        onRemove={() => setLogo({ imageId: null, url: null })}
      />
      <Column gap="lg">
        <FormTextField
          control={control}
          name="name"
          label="Company name"
          limits={LIMITS.name}
          autoCapitalize="words"
          autoComplete="organization"
          autoCorrect={false}
        />
        <FieldPair>
          <Controller
            control={control}
            name="country"
            rules={{ required: 'Choose a country.' }}
            render={({ field, fieldState }) => (
              <CountryField
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
          <FormTextField
            control={control}
            name="city"
            label="City"
            limits={LIMITS.city}
            autoCapitalize="words"
            textContentType="addressCity"
          />
        </FieldPair>
        {nameNotice}
        <FieldPair>
          <Controller
            control={control}
            name="industry"
            rules={{ required: 'Choose an industry.' }}
            render={({ field, fieldState }) => (
              <IndustryField
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
          <Controller
            control={control}
            name="sizeBand"
            rules={{ required: 'Choose a size.' }}
            render={({ field, fieldState }) => (
              <SelectField
                label="Size"
                options={SIZE_BAND_OPTIONS}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        </FieldPair>
        <FormTextField
          control={control}
          name="description"
          label="Description (optional)"
          placeholder="What you do, and for whom"
          limits={LIMITS.description}
          multiline
          hasCounter
          style={styles.description}
        />
      </Column>
      <Divider />
      <Column gap="lg">
        <Column gap="xs">
          <Text variant="heading" headingLevel={2}>
            What you offer and need
          </Text>
          <Text variant="small" color="mutedText">
            Firmkin matches these tags with those of other companies to suggest customers and
            suppliers.
          </Text>
        </Column>
        <TagField
          control={control}
          name="offerings"
          label="We offer"
          placeholder="Add a product or service"
        />
        <TagField
          control={control}
          name="needs"
          label="We need"
          placeholder="Add something that you buy"
        />
      </Column>
      <Column gap="md">
        {Object.keys(errors).length > 0 && (
          <Notice tone="error" message="Check the fields that are marked above." />
        )}
        <Button
          label={submitLabel}
          size="large"
          isLoading={isSubmitting}
          disabled={logoUpload.isUploading}
          onPress={submit}
        />
      </Column>
      <DiscardChangesSheet hasChanges={isDirty && !isSubmitting && !isSubmitSuccessful} />
    </>
  );
}

const styles = StyleSheet.create({
  description: { minHeight: 136 },
  pairItem: { flexGrow: 1, flexBasis: 220 },
});
