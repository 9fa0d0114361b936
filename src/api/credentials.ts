import Joi from 'joi';
import { jwtDecode } from 'jwt-decode';
import { parseStoredJson } from '../utils/parseStoredJson';
import type { Schemas } from './types';

export type CurrentUser = Schemas['CurrentUser'];
export type Authentication = Schemas['Authentication'];

export interface Credentials extends Authentication {
  version: 1;
  /** By the phone's clock, so that a wrong clock neither delays nor repeats the refresh. */
  expiresAtMs: number;
}

const credentialsSchema = Joi.object<Credentials>({
  version: Joi.valid(1).required(),
  accessToken: Joi.string().required(),
  refreshToken: Joi.string().required(),
  expiresAtMs: Joi.number().required(),
  user: Joi.object({ id: Joi.string().required() }).unknown().required(),
});

export function createCredentials({
  accessToken,
  refreshToken,
  user,
}: Authentication): Credentials {
  const { iat, exp } = jwtDecode<{ iat: number; exp: number }>(accessToken);
  const expiresAtMs = Date.now() + (exp - iat) * 1000;
  return { version: 1, accessToken, refreshToken, user, expiresAtMs };
}

export function parseCredentials(secret: string | null): Credentials | null {
  return parseStoredJson(secret, credentialsSchema);
}
