export { FiltersScreen } from './screens/FiltersScreen';
