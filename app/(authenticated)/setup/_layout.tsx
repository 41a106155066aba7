export { SetupLayout as default } from '@/screens/setup/SetupLayout';
