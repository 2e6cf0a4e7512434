export const stops = {};
