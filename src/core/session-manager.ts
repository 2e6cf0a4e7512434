import { sessionSchema, type Session, type User } from '@kilopost/domain';
import { Mutex } from 'async-mutex';
import { createApiClient, type ApiClient, type SessionRefusal } from './api-client';
import { ApiError, toError } from './api-error';
import { createHttpClient, emptyResponseSchema, type HttpServices } from './http-client';
import type { DeviceServices } from './services/device-services';

export type SessionEndReason = 'signed_out' | SessionRefusal;

export interface SignedInState {
  status: 'signedIn';
  user: User;
  apiClient: ApiClient;
}

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; endReason: SessionEndReason | null }
  | SignedInState;

export interface SessionManager {
  getState: () => SessionState;
  /** Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
  /** Reads the stored session without a request, so that the app opens offline. */
  restoreSession: () => Promise<void>;
  /** Rejects with `storage_write_failed` when the keychain refuses the session. */
  startSession: (session: Session) => Promise<void>;
  endSession: () => Promise<void>;
}

type SessionServices = HttpServices & Pick<DeviceServices, 'tokenStorage' | 'crashReporter'>;

/** One keychain entry holds the user and the tokens, and is the only record of who is signed in. */
export function createSessionManager(services: SessionServices): SessionManager {
  const { tokenStorage, crashReporter } = services;
  const keychainMutex = new Mutex();
  const listeners = new Set<() => void>();
  let state: SessionState = { status: 'restoring' };
  let refreshToken: string | null = null;

  function setState(nextState: SessionState): void {
    state = nextState;
    listeners.forEach(listener => listener());
  }

  function reportKeychainError(error: unknown): void {
    crashReporter.reportError(toError(error));
  }

  function writeSession(session: Session): Promise<void> {
    return keychainMutex.runExclusive(() => tokenStorage.writeEntry(JSON.stringify(session)));
  }

  async function readSession(): Promise<Session | null> {
    try {
      const entry = await tokenStorage.readEntry();
      return entry === null ? null : sessionSchema.parse(JSON.parse(entry));
    } catch {
      // Android cannot decrypt an entry that was restored from a backup. A sign-in replaces it.
      return null;
    }
  }

  function activateSession(session: Session): void {
    const apiClient: ApiClient = createApiClient(services, session, {
      isSessionActive: () => state.status === 'signedIn' && state.apiClient === apiClient,
      onSessionRefreshed: refreshedSession => {
        // The refresh token does not rotate, so the previous entry still works if this write fails.
        writeSession(refreshedSession).catch(reportKeychainError);
        setState({ status: 'signedIn', user: refreshedSession.user, apiClient });
      },
      onSessionRefused: refusal => void deactivateSession(refusal),
    });
    refreshToken = session.refreshToken;
    crashReporter.startReporting(session.user.id);
    setState({ status: 'signedIn', user: session.user, apiClient });
  }

  async function deactivateSession(endReason: SessionEndReason): Promise<void> {
    refreshToken = null;
    setState({ status: 'signedOut', endReason });
    await keychainMutex.runExclusive(async () => {
      await tokenStorage.deleteEntry().catch(reportKeychainError);
      crashReporter.stopReporting();
    });
  }

  async function revokeRefreshToken(): Promise<void> {
    try {
      await createHttpClient(services).sendRequest({
        method: 'POST',
        path: '/auth/logout',
        body: { refreshToken },
        schema: emptyResponseSchema,
      });
    } catch {
      // Signing out must work offline. The token is deleted from the phone and expires unused.
    }
  }

  return {
    getState: () => state,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    restoreSession: async () => {
      const session = await readSession();
      if (state.status !== 'restoring') return;
      if (session) activateSession(session);
      else setState({ status: 'signedOut', endReason: null });
    },
    startSession: async session => {
      try {
        await writeSession(session);
      } catch (error) {
        throw new ApiError({ code: 'storage_write_failed', message: toError(error).message });
      }
      activateSession(session);
    },
    endSession: async () => {
      if (state.status !== 'signedIn') return;
      void revokeRefreshToken();
      await deactivateSession('signed_out');
    },
  };
}
