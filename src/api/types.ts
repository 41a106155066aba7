import type { components } from './generated/schema';

export type Schemas = components['schemas'];

export type CompanySummary = Schemas['CompanySummary'];

export type Resource = Schemas['Resource'];
