import type { User, UserRole } from '@kilopost/domain';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import { findSessionUser } from './sessions.repository';
import { assertUserIsActive } from './sessions.service';

interface AccessTokenClaims {
  /** The user's id. */
  sub: string;
  /** The session's id. */
  sid: string;
}

declare module '@fastify/jwt' {
  interface FastifyJWT {
    payload: AccessTokenClaims;
    user: User;
  }
}

function verifyAccessToken(request: FastifyRequest): AccessTokenClaims {
  const { jwt } = request.server;
  try {
    return jwt.verify<AccessTokenClaims>(jwt.lookupToken(request));
  } catch {
    throw new ApiError({
      code: 'invalid_token',
      message: 'the bearer token is missing, invalid or expired',
    });
  }
}

/**
 * Returns an onRequest hook that sets `request.user`. It reads the account on every request,
 * so disabling it, changing its role or ending the session takes effect at once.
 */
export function requireRole(
  { database }: ServerContext,
  ...allowedRoles: UserRole[]
): (request: FastifyRequest) => Promise<void> {
  return async request => {
    const user = await findSessionUser(database, verifyAccessToken(request).sid);
    if (!user) throw new ApiError({ code: 'invalid_token', message: 'the session has ended' });
    assertUserIsActive(user);
    if (!allowedRoles.includes(user.role)) {
      throw new ApiError({
        code: 'role_forbidden',
        message: `role must be ${allowedRoles.join(' or ')}, but is ${user.role}`,
      });
    }
    request.user = user;
  };
}
