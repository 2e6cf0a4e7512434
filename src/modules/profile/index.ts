export { DispatcherProfileScreen, DriverProfileScreen } from './screens/profile/profile.screen';
