export { ImageViewerScreen } from './screens/ImageViewerScreen';
