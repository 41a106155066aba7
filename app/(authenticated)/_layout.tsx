export { AuthenticatedLayout as default } from '@/screens/shell/AuthenticatedLayout';
