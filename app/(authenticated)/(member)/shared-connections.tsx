export { SharedConnectionsScreen as default } from '@/screens/sharedConnections/SharedConnectionsScreen';
