import { combineSlices } from '@reduxjs/toolkit';
import { activitySlice } from './activity.slice';
import { ordersSlice } from './orders.slice';
import { outboxSlice } from './outbox.slice';
import { syncStatusSlice } from './sync-status.slice';

export const rootReducer = combineSlices(activitySlice, ordersSlice, outboxSlice, syncStatusSlice);

export type RootState = ReturnType<typeof rootReducer>;
