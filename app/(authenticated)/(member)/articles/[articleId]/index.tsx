import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ArticleScreen } from '@/screens/articles/ArticleScreen';

export default function ArticleRoute(): ReactNode {
  const { articleId, section } = useLocalSearchParams<{ articleId: string; section?: string }>();
  return <ArticleScreen articleId={articleId} startsAtComments={section === 'comments'} />;
}
