export { EditCompanyScreen as default } from '@/screens/companyAdmin/EditCompanyScreen';
