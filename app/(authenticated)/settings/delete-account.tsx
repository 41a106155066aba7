export { DeleteAccountScreen as default } from '@/screens/settings/DeleteAccountScreen';
