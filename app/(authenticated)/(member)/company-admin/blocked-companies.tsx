export { BlockedCompaniesScreen as default } from '@/screens/safety/BlockedCompaniesScreen';
