import type { Context } from '../../src/services/context.ts';

export type FactoryContext = Pick<Context, 'database' | 'clock'>;
