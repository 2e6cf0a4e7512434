import type { User } from '@kilopost/domain';
import { createContext, useSyncExternalStore } from 'react';
import type { ApiClient } from './api-client';
import { useRequiredContext } from './required-context';
import type { SessionManager, SessionState, SignedInState } from './session-manager';

export const SessionManagerContext = createContext<SessionManager | null>(null);

/** Wraps the screens behind sign-in, so that they never render without a user. */
export const SignedInContext = createContext<SignedInState | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useSessionState(): SessionState {
  const { subscribe, getState } = useSessionManager();
  return useSyncExternalStore(subscribe, getState);
}

export function useUser(): User {
  return useRequiredContext(SignedInContext, 'SignedInContext').user;
}

export function useApiClient(): ApiClient {
  return useRequiredContext(SignedInContext, 'SignedInContext').apiClient;
}
