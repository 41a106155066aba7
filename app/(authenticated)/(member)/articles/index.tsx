export { OwnArticlesScreen as default } from '@/screens/articles/OwnArticlesScreen';
