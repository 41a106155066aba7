export { JoinCompanyScreen as default } from '@/screens/setup/JoinCompanyScreen';
