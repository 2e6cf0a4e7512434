export { DispatchBoardScreen } from './screens/dispatch-board/dispatch-board.screen';
export { MonitorMapScreen } from './screens/monitor-map/monitor-map.screen';
export { OrderEditorScreen } from './screens/order-editor/order-editor.screen';
export { OrderMonitorScreen } from './screens/order-monitor/order-monitor.screen';
