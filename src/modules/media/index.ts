export { MediaViewerScreen } from './screens/media-viewer/media-viewer.screen';
