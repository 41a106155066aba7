export { MarkdownRenderer as ArticleBody } from './MarkdownRenderer';
