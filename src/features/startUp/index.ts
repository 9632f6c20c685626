export { StartUp } from './StartUp';
