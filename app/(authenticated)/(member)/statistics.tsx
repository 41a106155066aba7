export { ArticleStatsScreen as default } from '@/screens/statistics/ArticleStatsScreen';
