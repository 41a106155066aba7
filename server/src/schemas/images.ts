import { z } from 'zod';
import { MAX_VARIANT_WIDTH } from '../lib/imageEncoding.ts';
import { idOutputSchema, idSchema } from './primitives.ts';

const MAX_REQUESTED_WIDTH = 16_384;

export const imageParamsSchema = z.object({ imageId: idSchema });

export const imageQuerySchema = z.object({
  width: z.coerce.number().int().min(1).max(MAX_REQUESTED_WIDTH).default(MAX_VARIANT_WIDTH),
});

export const imageUploadSchema = z.object({ file: z.string().meta({ format: 'binary' }) });

export const storedImageSchema = z
  .object({ id: idOutputSchema, url: z.string().meta({ description: 'A path on this server.' }) })
  .meta({ id: 'StoredImage' });
export type StoredImage = z.infer<typeof storedImageSchema>;
