export { ResizeScreen } from './screens/ResizeScreen';
