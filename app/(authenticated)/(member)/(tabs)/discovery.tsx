export { DiscoveryScreen as default } from '@/screens/discovery/DiscoveryScreen';
