export { ProfileViewersScreen as default } from '@/screens/statistics/ProfileViewersScreen';
