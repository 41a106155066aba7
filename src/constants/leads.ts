import type { Schemas } from '@/api/types';
import type { ColorName } from './theme';

export const LEAD_STAGES: Record<Schemas['LeadStage'], { label: string; color: ColorName }> = {
  new: { label: 'New', color: 'secondaryText' },
  contacted: { label: 'Contacted', color: 'accentText' },
  meeting: { label: 'Meeting', color: 'warning' },
  won: { label: 'Won', color: 'success' },
  lost: { label: 'Lost', color: 'error' },
};

export const UNASSIGNED_LABEL = 'Unassigned';

export const UNLISTED_COMPANY_LABEL = 'Not on Firmkin';
