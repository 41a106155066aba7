export { CompanyAdminScreen as default } from '@/screens/companyAdmin/CompanyAdminScreen';
