export { NotificationPreferencesScreen as default } from '@/screens/notifications/NotificationPreferencesScreen';
