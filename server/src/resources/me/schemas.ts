import { z } from 'zod';
import { limits } from '../../limits.js';
import {
  createTextSchema,
  createVerbatimTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../../schemas/common.js';

const INVALID_CODE_MESSAGE = `Enter the ${limits.emailCode.length}-digit code from the email.`;

export const displayNameSchema = createTextSchema('Display name', limits.displayName);
export const newPasswordSchema = createVerbatimTextSchema('Password', limits.password);
export const emailCodeSchema = z
  .string(INVALID_CODE_MESSAGE)
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${limits.emailCode.length}}$`), INVALID_CODE_MESSAGE);

const unitsSchema = z.enum(['km', 'mi']).meta({ id: 'Units' });

export const currentUserSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    isEmailVerified: z.boolean(),
    hasPassword: z.boolean(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    bio: z.string(),
    homeLat: latitudeSchema.nullable(),
    homeLng: longitudeSchema.nullable(),
    units: unitsSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'CurrentUser' });

export const profileUpdateSchema = z
  .object({
    displayName: displayNameSchema,
    bio: createTextSchema('Bio', limits.bio),
    avatarPhotoId: idSchema.nullable(),
    homeLat: latitudeSchema.nullable(),
    homeLng: longitudeSchema.nullable(),
    units: unitsSchema,
  })
  .partial()
  // Both are numbers, both are null, or both are absent.
  .refine(({ homeLat, homeLng }) => typeof homeLat === typeof homeLng, {
    path: ['homeLat'],
    error: 'A home location needs both a latitude and a longitude.',
  })
  .meta({ id: 'ProfileUpdate' });

export const passwordUpdateSchema = z
  .object({
    newPassword: newPasswordSchema,
    currentPassword: createVerbatimTextSchema('Password', {
      ...limits.password,
      minLength: 0,
    }).optional(),
  })
  .meta({ id: 'PasswordUpdate' });

export const emailVerificationSchema = z
  .object({ code: emailCodeSchema })
  .meta({ id: 'EmailVerification' });

export type CurrentUser = z.infer<typeof currentUserSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
export type PasswordUpdate = z.infer<typeof passwordUpdateSchema>;
