export { CreateCompanyScreen as default } from '@/screens/setup/CreateCompanyScreen';
