export { LeadScreen as default } from '@/screens/leads/LeadScreen';
