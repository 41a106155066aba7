export { QrCardScreen as default } from '@/screens/qrCard/QrCardScreen';
