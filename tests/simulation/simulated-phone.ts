import { setImmediate } from 'node:timers/promises';
import type { Session } from '@kilopost/domain';
import { vi } from 'vitest';
import type { ApiServer } from '../../dev/fakes/fake-network';
import { createFakeStorage } from '../../dev/fakes/fake-storage';
import { createFakeSyncDevice, type FakeSyncDevice } from '../../dev/fakes/fake-sync-device';
import { getErrorCode } from '../../src/core/api-error';
import {
  createSessionManager,
  type SessionManager,
  type SignedInState,
} from '../../src/core/session-manager';
import { openDriverSync, type DriverSync } from '../../src/sync/driver-sync';
import { AppProcess } from './storage-faults';

/** The app's real session, store and worker, on a disk that outlives each process. */
export class SimulatedPhone {
  readonly storage = createFakeStorage();
  readonly unexpectedErrors: unknown[] = [];
  clockOffsetMs = 0;
  // `launchApp` assigns these.
  declare appProcess: AppProcess;
  declare sync: DriverSync;
  declare userId: string;
  declare private services: FakeSyncDevice['services'];
  declare private sessionManager: SessionManager;

  constructor(private readonly network: ApiServer) {}

  /**
   * Runs app code on the phone's clock, until all that is left of it waits for the network.
   * `operation` is not awaited, because it never finishes in a process that is killed.
   * The app's timers never fire, so the speed of the machine cannot change a run.
   */
  async runInApp(operation: () => unknown): Promise<void> {
    vi.useFakeTimers({
      now: Date.now() + this.clockOffsetMs,
      toFake: ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
    });
    Promise.resolve(operation()).catch(error => {
      if (getErrorCode(error) !== 'storage_write_failed') this.unexpectedErrors.push(error);
    });
    await setImmediate();
    vi.useRealTimers();
  }

  async launchApp(): Promise<void> {
    const appProcess = new AppProcess();
    const connection: ApiServer = {
      apiBaseUrl: this.network.apiBaseUrl,
      handleRequest: request => appProcess.runWhileAlive(() => this.network.handleRequest(request)),
    };
    const { services } = createFakeSyncDevice(connection, this.storage);
    services.keyValueStorage = appProcess.wrapStorage(services.keyValueStorage);
    services.crashReporter.reportError = error => this.unexpectedErrors.push(error);

    this.appProcess = appProcess;
    this.services = services;
    this.sessionManager = createSessionManager(services);
    await this.runInApp(() => this.sessionManager.restoreSession().then(() => this.openSync()));
  }

  async restartApp(): Promise<void> {
    this.appProcess.isKilled = true;
    await this.launchApp();
  }

  isSignedIn(): boolean {
    return this.sessionManager.getState().status === 'signedIn';
  }

  async switchUser(session: Session): Promise<void> {
    await this.runInApp(async () => {
      await this.sessionManager.endSession();
      // As in the app, the next sign-in does not wait for the clean-up.
      void this.sync.closeSync();
      await this.sessionManager.startSession(session);
      await this.openSync();
    });
  }

  getOutboxItems() {
    return this.sync.store.getState().outbox.items;
  }

  private async openSync(): Promise<void> {
    const { user, apiClient } = this.sessionManager.getState() as SignedInState;
    this.sync = await openDriverSync(this.services, user.id, apiClient);
    this.userId = user.id;
  }
}
