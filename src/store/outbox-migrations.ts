import type { MigrationManifest } from 'redux-persist';

/** Increment this with every change of the stored format, and add the migration below. */
export const OUTBOX_FORMAT_VERSION = 1;

/** Each function converts the previous format to the version that is its key. */
export const OUTBOX_MIGRATIONS: MigrationManifest = {};
