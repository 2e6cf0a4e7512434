import rateLimit from '@fastify/rate-limit';
import {
  changePasswordInputSchema,
  forgotPasswordInputSchema,
  loginInputSchema,
  MINUTE_MS,
  refreshTokenInputSchema,
  resetPasswordInputSchema,
  sessionSchema,
  type Session,
} from '@kilopost/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { ApiError } from '../../http/api-error';
import { ERROR_RESPONSES, NO_CONTENT_RESPONSES } from '../../http/route-schemas';
import type { ServerContext } from '../../server-context';
import { requestResetCode, resetPassword } from './password-reset.service';
import {
  changePassword,
  endSession,
  refreshSession,
  signIn,
  type ActiveSession,
} from './sessions.service';

/** Bounds the hashing that one client can cause. Many drivers may share a carrier's address. */
const MAX_REQUESTS_PER_ADDRESS_PER_MINUTE = 300;

const SESSION_RESPONSES = { 200: sessionSchema, ...ERROR_RESPONSES };

export const authRoutes: FastifyPluginAsyncZod<ServerContext> = async (server, context) => {
  function issueAccessToken({ sessionId, refreshToken, user }: ActiveSession): Session {
    return { accessToken: server.jwt.sign({ sub: user.id, sid: sessionId }), refreshToken, user };
  }

  await server.register(rateLimit, {
    max: MAX_REQUESTS_PER_ADDRESS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (_request, { max }) =>
      new ApiError({
        code: 'rate_limited',
        message: `requests are limited to ${max} per client address in 1 minute`,
      }),
  });

  server.post('/auth/login', {
    schema: {
      summary: 'Sign in',
      security: [],
      body: loginInputSchema,
      response: SESSION_RESPONSES,
    },
    handler: async ({ body }) => issueAccessToken(await signIn(context, body)),
  });

  server.post('/auth/change-password', {
    schema: {
      summary: 'Replace a password, temporary or not, and sign in',
      security: [],
      body: changePasswordInputSchema,
      response: SESSION_RESPONSES,
    },
    handler: async ({ body }) => issueAccessToken(await changePassword(context, body)),
  });

  server.post('/auth/refresh', {
    config: { rateLimit: false },
    schema: {
      summary: 'Get a new access token',
      security: [],
      body: refreshTokenInputSchema,
      response: SESSION_RESPONSES,
    },
    handler: async ({ body }) => issueAccessToken(await refreshSession(context, body.refreshToken)),
  });

  server.post('/auth/logout', {
    config: { rateLimit: false },
    schema: {
      summary: 'End a session',
      security: [],
      body: refreshTokenInputSchema,
      response: NO_CONTENT_RESPONSES,
    },
    handler: async ({ body }, reply) => {
      await endSession(context, body.refreshToken);
      return reply.status(204).send();
    },
  });

  server.post('/auth/forgot-password', {
    schema: {
      summary: "Send a reset code to the account's email address",
      security: [],
      body: forgotPasswordInputSchema,
      response: NO_CONTENT_RESPONSES,
    },
    handler: async ({ body, log }, reply) => {
      await requestResetCode(context, body.username, log);
      return reply.status(204).send();
    },
  });

  server.post('/auth/reset-password', {
    schema: {
      summary: 'Set a new password with a reset code',
      security: [],
      body: resetPasswordInputSchema,
      response: NO_CONTENT_RESPONSES,
    },
    handler: async ({ body }, reply) => {
      await resetPassword(context, body);
      return reply.status(204).send();
    },
  });
};
