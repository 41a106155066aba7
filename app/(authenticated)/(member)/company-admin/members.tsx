export { MembersScreen as default } from '@/screens/companyAdmin/MembersScreen';
