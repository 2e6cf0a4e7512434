import type { KeyValueStorage } from '../../src/core/services/storage';

export const STORAGE_FAULTS = ['write_failure', 'kill_before_write', 'kill_after_write'] as const;

type StorageFault = (typeof STORAGE_FAULTS)[number];

/** One launch of the app. Once it is killed, none of its I/O has an effect or returns. */
export class AppProcess {
  isKilled = false;
  /** One entry for each upcoming write. */
  private upcomingFaults: (StorageFault | undefined)[] = [];

  /** Applies `fault` after `writeOffset` more writes have succeeded. */
  injectStorageFault(fault: StorageFault, writeOffset: number): void {
    this.upcomingFaults[writeOffset] = fault;
  }

  async runWhileAlive<Result>(operation: () => Promise<Result>): Promise<Result> {
    await this.haltIfKilled();
    return operation().finally(() => this.haltIfKilled());
  }

  wrapStorage(storage: KeyValueStorage): KeyValueStorage {
    return {
      getItem: key => this.runWhileAlive(() => storage.getItem(key)),
      setItem: (key, value) => this.runWrite(() => storage.setItem(key, value)),
      removeItem: key => this.runWrite(() => storage.removeItem(key)),
    };
  }

  private async haltIfKilled(): Promise<void> {
    if (this.isKilled) await new Promise(() => undefined);
  }

  private runWrite(write: () => Promise<void>): Promise<void> {
    return this.runWhileAlive(async () => {
      const fault = this.upcomingFaults.shift();
      if (fault === 'write_failure') throw new Error('disk is full');
      if (fault !== undefined) this.isKilled = true;
      if (fault !== 'kill_before_write') await write();
    });
  }
}
