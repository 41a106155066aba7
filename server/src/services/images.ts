import { and, eq, inArray, isNull, or, sql } from 'drizzle-orm';
import { definePreparedQuery, getOnlyRow } from '../db/client.ts';
import { images, imageVariants } from '../db/tables/images.ts';
import { memberships } from '../db/tables/memberships.ts';
import { createNotFoundError, createValidationError } from '../lib/errors.ts';
import { encodeImage } from '../lib/imageEncoding.ts';
import type { RateLimit } from '../lib/rateLimiter.ts';
import { MINUTE_MS } from '../lib/time.ts';
import type { StoredImage } from '../schemas/images.ts';
import type { SignedInUser } from './access.ts';
import type { Context } from './context.ts';

const UPLOAD_LIMIT: RateLimit = { name: 'uploads', maxCount: 120, windowMs: MINUTE_MS };

const getVariantQuery = definePreparedQuery((database) =>
  database
    .select({ content: imageVariants.content })
    .from(imageVariants)
    .where(eq(imageVariants.imageId, sql.placeholder('imageId')))
    .orderBy(
      sql`${imageVariants.width} < ${sql.placeholder('width')}`,
      sql`abs(${imageVariants.width} - ${sql.placeholder('width')})`,
    )
    .limit(1)
    .prepare('find_image_variant'),
);

export async function storeImage(
  context: Pick<Context, 'database' | 'clock'>,
  content: Buffer,
  uploaderUserId: string | null,
): Promise<StoredImage> {
  const { width, height, variants } = await encodeImage(content);
  return context.database.transaction(async (database) => {
    const { id } = getOnlyRow(
      await database
        .insert(images)
        .values({ uploaderUserId, width, height, createdAt: context.clock.now() })
        .returning({ id: images.id }),
    );
    await database
      .insert(imageVariants)
      .values(variants.map((variant) => ({ ...variant, imageId: id })));
    return { id, url: `/images/${id}` };
  });
}

/** Calls `readContent` only within the rate limit, so that a refused upload is never buffered. */
export async function uploadImage(
  context: Context,
  caller: SignedInUser,
  readContent: () => Promise<Buffer>,
): Promise<StoredImage> {
  await context.rateLimiter.consume(UPLOAD_LIMIT, caller.userId);
  return storeImage(context, await readContent(), caller.userId);
}

/** Returns the smallest variant that is at least `width` pixels wide, or else the largest. */
export async function getImageVariant(
  context: Context,
  imageId: string,
  width: number,
): Promise<Buffer> {
  const [variant] = await getVariantQuery(context.database).execute({ imageId, width });
  if (!variant) throw createNotFoundError('image', imageId);
  return variant.content;
}

/**
 * Throws a 400 for `field` unless the image exists and its uploader is the caller, a current or
 * former colleague, or a deleted account.
 */
export async function assertImageUsable(
  context: Context,
  caller: SignedInUser,
  imageId: string,
  field: string,
): Promise<void> {
  const { database } = context;
  const isUploadedByColleague = caller.companyId
    ? inArray(
        images.uploaderUserId,
        database
          .select({ userId: memberships.userId })
          .from(memberships)
          .where(eq(memberships.companyId, caller.companyId)),
      )
    : undefined;
  const usableCount = await database.$count(
    images,
    and(
      eq(images.id, imageId),
      or(
        eq(images.uploaderUserId, caller.userId),
        isNull(images.uploaderUserId),
        isUploadedByColleague,
      ),
    ),
  );
  if (usableCount === 0) {
    throw createValidationError({
      field,
      code: 'unknown_image',
      message: `must be an image that the caller's company uploaded; received ${imageId}`,
    });
  }
}
