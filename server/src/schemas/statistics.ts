import { z } from 'zod';
import { articleStatusSchema } from './articles.ts';
import { linkStateSchema } from './links.ts';
import {
  createCursorSchema,
  createPageSchema,
  limitSchema,
  timePageQuerySchema,
} from './pagination.ts';
import { idOutputSchema, idSchema, timestampSchema } from './primitives.ts';
import { companySummarySchema } from './summaries.ts';

const periodDaysSchema = z.enum(['7', '30', '90']).meta({ id: 'PeriodDays' });

export const periodQuerySchema = z.object({
  days: periodDaysSchema.default('30').transform(Number),
});

export const articleStatsQuerySchema = z.object({
  sort: z
    .enum(['publishedAt', 'viewCount', 'likeCount', 'commentCount'])
    .meta({ id: 'ArticleStatsSort' })
    .default('publishedAt'),
  order: z.enum(['asc', 'desc']).default('desc'),
  limit: limitSchema,
  cursor: createCursorSchema(z.tuple([z.int(), idSchema])),
});
export type ArticleStatsQuery = z.infer<typeof articleStatsQuerySchema>;

const countsSchema = z.object({
  viewCount: z.number(),
  likeCount: z.number(),
  commentCount: z.number(),
});

const articleStatsSchema = countsSchema
  .extend({
    article: z.object({
      id: idOutputSchema,
      title: z.string(),
      status: articleStatusSchema,
      publishedAt: timestampSchema.nullable(),
    }),
  })
  .meta({ id: 'ArticleStats' });

export const articleStatsPageSchema = createPageSchema(articleStatsSchema).extend({
  totals: countsSchema.extend({ articleCount: z.number() }).meta({ id: 'ArticleStatsTotals' }),
});
export type ArticleStatsPage = z.infer<typeof articleStatsPageSchema>;

export const dailyViewsSchema = z
  .object({
    day: z.string().meta({ format: 'date', description: 'A UTC day.' }),
    viewCount: z.number(),
  })
  .meta({ id: 'DailyViews' });
export type DailyViews = z.infer<typeof dailyViewsSchema>;

export const profileViewersQuerySchema = timePageQuerySchema.extend(periodQuerySchema.shape);
export type ProfileViewersQuery = z.infer<typeof profileViewersQuerySchema>;

const profileViewerSchema = z
  .object({
    company: companySummarySchema,
    lastViewedAt: timestampSchema,
    viewCount: z.number(),
    linkState: linkStateSchema,
  })
  .meta({ id: 'ProfileViewer' });

export const profileViewerPageSchema = createPageSchema(profileViewerSchema).extend({
  totals: z.object({ companyCount: z.number(), viewCount: z.number() }),
});
export type ProfileViewerPage = z.infer<typeof profileViewerPageSchema>;
