import type { Schemas } from '@/api/types';
import { mergeTags } from '@/lib/tags';

export interface TagsValue {
  tags: string[];
  /** What is typed but not yet added. Submitting the form adds it. */
  text: string;
}

export interface LogoValue {
  url: string | null;
  /** Undefined while the logo is the saved one, and null once it is removed. */
  imageId?: string | null;
}

export interface CompanyFormValues {
  name: string;
  industry: Schemas['Industry'] | '';
  sizeBand: Schemas['SizeBand'] | '';
  country: string;
  city: string;
  description: string;
  offerings: TagsValue;
  needs: TagsValue;
  logo: LogoValue;
}

export type CompanyFields = Omit<Schemas['CreateCompanyRequest'], 'id'>;

/** Returns the values of `company`, or those of an empty form. */
export function getCompanyFormValues(company?: Schemas['Company']): CompanyFormValues {
  return {
    name: company?.name ?? '',
    industry: company?.industry ?? '',
    sizeBand: company?.sizeBand ?? '',
    country: company?.country ?? '',
    city: company?.city ?? '',
    description: company?.description ?? '',
    offerings: { tags: company?.offerings ?? [], text: '' },
    needs: { tags: company?.needs ?? [], text: '' },
    logo: { url: company?.logoUrl ?? null },
  };
}

/** Converts the values of a form that has passed validation. */
export function toCompanyFields({
  industry,
  sizeBand,
  offerings,
  needs,
  logo,
  ...texts
}: CompanyFormValues): CompanyFields {
  if (industry === '' || sizeBand === '')
    throw new Error('industry and sizeBand must not be empty');
  return {
    ...texts,
    industry,
    sizeBand,
    offerings: mergeTags(offerings.tags, offerings.text),
    needs: mergeTags(needs.tags, needs.text),
    logoImageId: logo.imageId,
  };
}

/** Omits the unchanged fields, so that saving keeps what another admin changed in the meantime. */
export function getChangedFields(
  initialValues: CompanyFormValues,
  fields: CompanyFields,
): Partial<CompanyFields> {
  const initialFields: Record<string, unknown> = toCompanyFields(initialValues);
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialFields[name]),
    ),
  );
}
