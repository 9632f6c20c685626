export { SignaturesScreen } from './screens/SignaturesScreen';
