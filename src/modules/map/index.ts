export { CoordinatePicker } from './components/coordinate-picker.component';
export { NavigateButton } from './components/navigate-button.component';
export { OrderMapPreview } from './components/order-map-preview.component';
export { OrderMap } from './components/order-map.component';
export { parseCoordinates } from './parse-coordinates';
export { MapScreen } from './screens/map/map.screen';
