import { definePublicRoute, defineRoute, type Route } from '../../http/route.js';
import { getAccount } from '../users/service.js';
import { codeRequestSchema, sessionSchema, verificationRequestSchema } from './schemas.js';
import { redeemSignInCode, sendSignInCode } from './service.js';
import { deleteSession } from './sessions.js';

export const authRoutes: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/auth/code',
    summary: 'Send a sign-in code by email',
    body: codeRequestSchema,
    errors: { 429: ['rate_limited'], 503: ['mail_unavailable'] },
    handler: ({ body, ipAddress }, dependencies) => sendSignInCode(dependencies, { ...body, ipAddress }),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session',
    body: verificationRequestSchema,
    response: sessionSchema,
    errors: { 400: ['code_incorrect', 'code_expired', 'too_many_attempts'] },
    handler: async ({ body }, dependencies) => {
      const { userId, token } = await redeemSignInCode(dependencies, body);
      return { token, account: await getAccount(dependencies, userId) };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End the current session',
    handler: ({ user }, { database }) => deleteSession(database, user.tokenHash),
  }),
];
