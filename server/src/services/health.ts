import { sql } from 'drizzle-orm';
import type { Context } from './context.ts';

export async function checkHealth(context: Context): Promise<{ status: 'ok' }> {
  await context.database.execute(sql`SELECT 1`);
  return { status: 'ok' };
}
