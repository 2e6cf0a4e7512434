import type { Database } from './database/connection';
import type { Mailer } from './modules/auth/mailer';
import type { MediaStore } from './modules/media/media-store';

export interface Clock {
  getCurrentTime(): Date;
}

export const systemClock: Clock = { getCurrentTime: () => new Date() };

interface ServerConfig {
  jwtSecret: string;
  logLevel: string;
  /** Whether to trust X-Forwarded-For, or the proxy addresses from which to trust it. */
  trustProxy?: boolean | string[];
}

/** The dependencies of the server. Each entry point creates its own. */
export interface ServerContext {
  database: Database;
  mailer: Mailer;
  mediaStore: MediaStore;
  clock: Clock;
  config: ServerConfig;
}
