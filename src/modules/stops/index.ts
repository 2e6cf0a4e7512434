export { CheckInScreen } from './screens/check-in/check-in.screen';
export { SignatureScreen } from './screens/signature/signature.screen';
export { StopCameraScreen } from './screens/stop-camera/stop-camera.screen';
export { StopScreen } from './screens/stop/stop.screen';
