export { OrderDetailScreen } from './screens/order-detail/order-detail.screen';
export { OrderListScreen } from './screens/order-list/order-list.screen';
export { useInitialTab } from './use-initial-tab';
