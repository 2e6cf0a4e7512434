import type { stops as english } from '../en/stops';

export const stops: typeof english = {};
