import { storeImage } from '../../src/services/images.ts';
import { renderCover } from './artwork/covers.ts';
import { renderLogo } from './artwork/logos.ts';
import { demoArticles } from './content/articles.ts';
import { companySlugs } from './content/companies.ts';
import type { SeedContext } from './determinism.ts';

async function storeArtwork(
  context: SeedContext,
  slug: string,
  content: Promise<Buffer>,
): Promise<[slug: string, imageId: string]> {
  const { id } = await storeImage(context, await content, null);
  return [slug, id];
}

/** Returns the image ids by company slug. */
export async function seedLogos(context: SeedContext): Promise<Map<string, string>> {
  const entries = companySlugs.map((slug) => storeArtwork(context, slug, renderLogo(slug)));
  return new Map(await Promise.all(entries));
}

/** Returns the image ids by article slug. */
export async function seedCovers(context: SeedContext): Promise<Map<string, string>> {
  const entries = demoArticles.flatMap(({ slug, cover }) =>
    cover ? [storeArtwork(context, slug, renderCover(cover))] : [],
  );
  return new Map(await Promise.all(entries));
}
