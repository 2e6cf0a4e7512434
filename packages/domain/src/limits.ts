export const MAX_JSON_BODY_BYTES = 1024 * 1024;
export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 50_000_000;

export const MAX_LEGS_PER_ORDER = 20;
export const MAX_STOPS_PER_ORDER = 100;
export const MAX_EXPENSES_PER_ORDER = 200;
export const MAX_PHOTOS_PER_STOP = 30;

export const MAX_NAME_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_CAPTION_LENGTH = 500;
export const MAX_NOTE_LENGTH = 2000;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const RESET_CODE_LENGTH = 6;

export const MIN_RADIUS_M = 50;
export const MAX_RADIUS_M = 1000;
export const DEFAULT_RADIUS_M = 200;

export const MAX_REQUIRED_PHOTO_COUNT = 10;
export const DEFAULT_REQUIRED_PHOTO_COUNT = 1;

export const MIN_EXPENSE_AMOUNT = 1;
export const MAX_EXPENSE_AMOUNT = 100_000_000;

export const MAX_QUANTITY = 1_000_000_000;
