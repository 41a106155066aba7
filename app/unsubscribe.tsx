export { UnsubscribeScreen as default } from '@/screens/notifications/UnsubscribeScreen';
