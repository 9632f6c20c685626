export { MergeScreen } from './screens/MergeScreen';
