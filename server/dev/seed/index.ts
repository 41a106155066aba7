import { refreshDemoPresence } from '../demoPresence.ts';
import { TEST_PASSWORD } from '../factories.ts';
import { seedArticles } from './articles.ts';
import { seedCompanies } from './companies.ts';
import { seedConversations } from './conversations.ts';
import type { SeedContext } from './determinism.ts';
import { seedCovers, seedLogos } from './images.ts';
import { seedLeads } from './leads.ts';
import { seedLinks } from './links.ts';
import { seedProfileViews } from './profileViews.ts';

export const DEMO_LOGINS = [
  { email: 'admin@nordwell.example', description: 'Admin of Nordwell Pumps' },
  { email: 'sales@nordwell.example', description: 'Member of Nordwell Pumps' },
  { email: 'admin@brauwerk.example', description: 'Admin of Brauwerk Elbtal, a linked company' },
  { email: 'admin@hansefilter.example', description: 'Admin of Hansefilter, which is not linked' },
  { email: 'lena@nordwell.example', description: 'Waiting for approval at Nordwell Pumps' },
  { email: 'new@firmkin.example', description: 'No company yet' },
].map((login) => ({ ...login, password: TEST_PASSWORD }));

/** Fills an empty database. An interrupted run leaves only images, so it can be repeated. */
export async function seedDemoData({ database, clock }: SeedContext): Promise<void> {
  const logoIds = await seedLogos({ database, clock });
  const coverIds = await seedCovers({ database, clock });
  await database.transaction(async (transaction) => {
    const context = { database: transaction, clock };
    await seedCompanies(context, logoIds);
    await seedLinks(context);
    await seedArticles(context, coverIds);
    await seedProfileViews(context);
    await seedConversations(context);
    await seedLeads(context);
    await refreshDemoPresence(context);
  });
}
