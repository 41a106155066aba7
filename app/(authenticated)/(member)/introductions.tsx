export { IntroductionsScreen as default } from '@/screens/introductions/IntroductionsScreen';
