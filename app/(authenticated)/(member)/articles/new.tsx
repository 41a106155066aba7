export { ArticleEditorScreen as default } from '@/screens/articles/editor/ArticleEditorScreen';
