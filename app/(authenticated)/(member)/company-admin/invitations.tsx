export { InvitationsScreen as default } from '@/screens/companyAdmin/InvitationsScreen';
