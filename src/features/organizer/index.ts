export { OrganizerScreen } from './screens/OrganizerScreen';
