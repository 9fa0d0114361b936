import { z } from 'zod';
import { limits } from '../../limits.js';
import { createVerbatimTextSchema } from '../../schemas/common.js';
import {
  currentUserSchema,
  displayNameSchema,
  emailCodeSchema,
  newPasswordSchema,
} from '../me/schemas.js';

const INVALID_EMAIL_MESSAGE = 'Enter a valid email address.';

const emailSchema = z
  .string(INVALID_EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(limits.email.maxLength, INVALID_EMAIL_MESSAGE)
  .check(z.email(INVALID_EMAIL_MESSAGE));

export const signUpSchema = z
  .object({ email: emailSchema, password: newPasswordSchema, displayName: displayNameSchema })
  .meta({ id: 'SignUpRequest' });

export const logInSchema = z
  .object({
    email: emailSchema,
    password: createVerbatimTextSchema('Password', { ...limits.password, minLength: 1 }),
  })
  .meta({ id: 'LogInRequest' });

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' });

export const codeSignInSchema = z
  .object({ email: emailSchema, code: emailCodeSchema, displayName: displayNameSchema.optional() })
  .meta({ id: 'CodeSignInRequest' });

export const refreshTokenSchema = z
  .object({ refreshToken: z.string().min(1) })
  .meta({ id: 'RefreshTokenRequest' });

export const authenticationSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: currentUserSchema })
  .meta({ id: 'Authentication' });

export type SignUpRequest = z.infer<typeof signUpSchema>;
export type LogInRequest = z.infer<typeof logInSchema>;
export type CodeSignInRequest = z.infer<typeof codeSignInSchema>;
export type Authentication = z.infer<typeof authenticationSchema>;
