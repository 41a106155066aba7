export { ChangeEmailScreen as default } from '@/screens/settings/ChangeEmailScreen';
