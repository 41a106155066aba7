export { BlockedPeopleScreen as default } from '@/screens/safety/BlockedPeopleScreen';
