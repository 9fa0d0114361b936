import type { Dependencies } from '../../dependencies.js';
import { definePublicOperation } from '../../http/defineOperation.js';
import { toCurrentUser } from '../me/mappers.js';
import { getUser } from '../me/queries.js';
import { createPhotoUrlSigner } from '../media/photoUrls.js';
import { requestEmailCode } from './emailCodes.js';
import { enforceRateLimit } from './rateLimits.js';
import {
  authenticationSchema,
  codeRequestSchema,
  codeSignInSchema,
  logInSchema,
  refreshTokenSchema,
  signUpSchema,
  type Authentication,
} from './schemas.js';
import { signInWithCode, signInWithPassword, signUpWithPassword } from './service.js';
import { revokeSession, rotateRefreshToken, type IssuedTokens } from './sessions.js';

async function loadAuthentication(
  { database, config }: Dependencies,
  { userId, accessToken, refreshToken }: IssuedTokens,
): Promise<Authentication> {
  const user = toCurrentUser(await getUser(database, userId), createPhotoUrlSigner(config, userId));
  return { accessToken, refreshToken, user };
}

const signUp = definePublicOperation({
  operationId: 'signUp',
  summary: 'Create an account and email a verification code',
  method: 'post',
  path: '/auth/signup',
  body: signUpSchema,
  response: authenticationSchema,
  status: 201,
  async handler(context) {
    await enforceRateLimit(context, 'authenticationByIp', context.httpRequest.ip);
    return loadAuthentication(context, await signUpWithPassword(context, context.body));
  },
});

const logIn = definePublicOperation({
  operationId: 'logIn',
  summary: 'Sign in with a password',
  method: 'post',
  path: '/auth/login',
  body: logInSchema,
  response: authenticationSchema,
  async handler(context) {
    await enforceRateLimit(context, 'authenticationByIp', context.httpRequest.ip);
    return loadAuthentication(context, await signInWithPassword(context, context.body));
  },
});

const requestSignInCode = definePublicOperation({
  operationId: 'requestSignInCode',
  summary: 'Email a sign-in code, whether or not the address has an account',
  method: 'post',
  path: '/auth/code/request',
  body: codeRequestSchema,
  async handler(context) {
    await enforceRateLimit(context, 'authenticationByIp', context.httpRequest.ip);
    await requestEmailCode(context, { email: context.body.email, purpose: 'sign_in' });
  },
});

const verifySignInCode = definePublicOperation({
  operationId: 'verifySignInCode',
  summary: 'Sign in with a code; a new address without displayName gets display_name_required',
  method: 'post',
  path: '/auth/code/verify',
  body: codeSignInSchema,
  response: authenticationSchema,
  async handler(context) {
    await enforceRateLimit(context, 'authenticationByIp', context.httpRequest.ip);
    return loadAuthentication(context, await signInWithCode(context, context.body));
  },
});

const refreshSession = definePublicOperation({
  operationId: 'refreshSession',
  summary: 'Exchange a refresh token for new tokens',
  method: 'post',
  path: '/auth/refresh',
  body: refreshTokenSchema,
  response: authenticationSchema,
  async handler(context) {
    const tokens = await rotateRefreshToken(context, context.body.refreshToken);
    return loadAuthentication(context, tokens);
  },
});

const logOut = definePublicOperation({
  operationId: 'logOut',
  summary: 'Revoke the session of a refresh token',
  method: 'post',
  path: '/auth/logout',
  body: refreshTokenSchema,
  handler: context => revokeSession(context, context.body.refreshToken),
});

export const authOperations = [
  signUp,
  logIn,
  requestSignInCode,
  verifySignInCode,
  refreshSession,
  logOut,
];
