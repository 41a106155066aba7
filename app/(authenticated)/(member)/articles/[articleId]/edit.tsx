import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ArticleEditorScreen } from '@/screens/articles/editor/ArticleEditorScreen';

export default function EditArticleRoute(): ReactNode {
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  return <ArticleEditorScreen articleId={articleId} />;
}
