export { SignedOutLayout as default } from '@/screens/shell/SignedOutLayout';
