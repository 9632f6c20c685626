export { WebCaptureScreen } from './screens/WebCaptureScreen';
