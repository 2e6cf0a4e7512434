import {
  loginInputSchema,
  refreshTokenInputSchema,
  type ErrorCode,
  type Session,
  type User,
} from '@kilopost/domain';
import { v4 as createUuid } from 'uuid';
import { ApiError } from '../../src/core/api-error';

export interface AccountControls {
  addUser: (user: User, password?: string) => void;
  /** Adds the user if necessary. */
  createSession: (user: User) => Session;
  disableUser: (userId: string) => void;
  expireAccessTokens: () => void;
  revokeSessions: () => void;
}

interface InMemoryAccounts {
  controls: AccountControls;
  authenticateRequest: (authorizationHeader: string | undefined) => User;
  /** Returns the response body, or undefined for 204. */
  handleAuthRequest: (path: string, body: unknown) => Session | undefined;
}

function createRefusal(code: ErrorCode): ApiError {
  return new ApiError({ code, message: `authentication failed: ${code}` });
}

export function createInMemoryAccounts(): InMemoryAccounts {
  const accounts = new Map<string, { user: User; password?: string }>();
  const disabledUserIds = new Set<string>();
  const userIdByAccessToken = new Map<string, string>();
  const userIdByRefreshToken = new Map<string, string>();

  function getActiveUser(userId = ''): User {
    const user = accounts.get(userId)?.user;
    if (!user) throw createRefusal('invalid_token');
    if (!user.active || disabledUserIds.has(userId)) throw createRefusal('account_disabled');
    return user;
  }

  function issueSession(user: User, refreshToken = createUuid()): Session {
    const accessToken = createUuid();
    userIdByAccessToken.set(accessToken, user.id);
    userIdByRefreshToken.set(refreshToken, user.id);
    return { accessToken, refreshToken, user };
  }

  function logIn(body: unknown): Session {
    const { username, password } = loginInputSchema.parse(body);
    const account = [...accounts.values()].find(({ user }) => user.username === username);
    if (account?.password !== password) throw createRefusal('invalid_credentials');
    return issueSession(getActiveUser(account.user.id));
  }

  return {
    controls: {
      addUser: (user, password) => void accounts.set(user.id, { user, password }),
      createSession: user => {
        if (!accounts.has(user.id)) accounts.set(user.id, { user });
        return issueSession(user);
      },
      disableUser: userId => void disabledUserIds.add(userId),
      expireAccessTokens: () => userIdByAccessToken.clear(),
      revokeSessions: () => {
        userIdByAccessToken.clear();
        userIdByRefreshToken.clear();
      },
    },
    authenticateRequest: (header = '') =>
      getActiveUser(userIdByAccessToken.get(header.replace('Bearer ', ''))),
    handleAuthRequest: (path, body) => {
      switch (path) {
        case '/auth/login':
          return logIn(body);
        case '/auth/refresh': {
          const { refreshToken } = refreshTokenInputSchema.parse(body);
          return issueSession(getActiveUser(userIdByRefreshToken.get(refreshToken)), refreshToken);
        }
        case '/auth/logout':
          userIdByRefreshToken.delete(refreshTokenInputSchema.parse(body).refreshToken);
          return undefined;
        default:
          throw new ApiError({ code: 'not_found', message: `route ${path} does not exist` });
      }
    },
  };
}
