import type { Schemas } from '@/api/types';

export const INDUSTRY_LABELS: Record<Schemas['Industry'], string> = {
  agriculture: 'Agriculture',
  automotive: 'Automotive',
  chemicals: 'Chemicals',
  construction: 'Construction',
  consulting: 'Consulting',
  education: 'Education',
  electronics: 'Electronics',
  energy: 'Energy',
  finance: 'Finance',
  food_and_beverage: 'Food and beverage',
  healthcare: 'Healthcare',
  hospitality: 'Hospitality',
  legal: 'Legal',
  logistics: 'Logistics',
  manufacturing: 'Manufacturing',
  marketing: 'Marketing',
  media: 'Media',
  real_estate: 'Real estate',
  retail: 'Retail',
  software: 'Software',
  telecommunications: 'Telecommunications',
  textiles: 'Textiles',
  other: 'Other',
};

export const DELETED_USER_LABEL = 'Deleted user';
