import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Position } from '../core/services/location';

export interface ActivityState {
  /** When the phone last heard from the server with nothing left to send. */
  lastSyncedAt: string | null;
  /** The last position read for a check-in or a photo. */
  lastPosition: Position | null;
}

const initialState: ActivityState = { lastSyncedAt: null, lastPosition: null };

export const activitySlice = createSlice({
  name: 'activity',
  initialState,
  reducers: {
    syncCompleted(state, { payload: timestamp }: PayloadAction<string>) {
      state.lastSyncedAt = timestamp;
    },
    positionRead(state, { payload: position }: PayloadAction<Position>) {
      state.lastPosition = position;
    },
  },
  selectors: {
    selectLastSyncedAt: state => state.lastSyncedAt,
    selectLastPosition: state => state.lastPosition,
  },
});

export const { syncCompleted, positionRead } = activitySlice.actions;
export const { selectLastSyncedAt, selectLastPosition } = activitySlice.selectors;
