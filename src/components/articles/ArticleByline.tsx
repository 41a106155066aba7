import type { ReactNode } from 'react';
import { CompanyLink } from '@/components/companies/CompanyIdentity';
import type { ArticleSummary } from '@/hooks/useArticles';
import { formatAge } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

/** The company, author and time of an article. Place it in a `Row`. */
export function ArticleByline({ article }: { article: ArticleSummary }): ReactNode {
  const { company, author, publishedAt } = article;
  // The time comes first, so that a long name is what gets cut off.
  const subtitle = joinDetails(publishedAt ? formatAge(publishedAt) : 'Draft', author?.displayName);
  return <CompanyLink company={company} subtitle={subtitle} logoSize={42} />;
}
