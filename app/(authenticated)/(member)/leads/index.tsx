export { LeadsScreen as default } from '@/screens/leads/LeadsScreen';
