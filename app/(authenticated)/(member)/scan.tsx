export { ScanScreen as default } from '@/screens/qrCard/ScanScreen';
