import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxItem } from './outbox-item';

interface OutboxState {
  /** In sending order, and always equal to what is on disk. */
  items: OutboxItem[];
}

const initialState: OutboxState = { items: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxWritten: (_state, { payload: items }: PayloadAction<OutboxItem[]>) => ({ items }),
  },
});
