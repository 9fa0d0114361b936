import { defineOperation } from '../../http/defineOperation.js';
import { requestEmailCode } from '../auth/emailCodes.js';
import { toCurrentUser } from './mappers.js';
import { getUser } from './queries.js';
import {
  currentUserSchema,
  emailVerificationSchema,
  passwordUpdateSchema,
  profileUpdateSchema,
} from './schemas.js';
import { changePassword, confirmEmail, updateProfile } from './service.js';

const getCurrentUser = defineOperation({
  operationId: 'getCurrentUser',
  summary: 'Get the signed-in user',
  method: 'get',
  path: '/me',
  response: currentUserSchema,
  async handler({ database, viewerId, signPhotoUrl }) {
    return toCurrentUser(await getUser(database, viewerId), signPhotoUrl);
  },
});

const updateCurrentUser = defineOperation({
  operationId: 'updateCurrentUser',
  summary: 'Change profile fields; null clears the avatar or home location',
  method: 'patch',
  path: '/me',
  body: profileUpdateSchema,
  response: currentUserSchema,
  async handler(context) {
    return toCurrentUser(await updateProfile(context, context.body), context.signPhotoUrl);
  },
});

const setPassword = defineOperation({
  operationId: 'setPassword',
  summary: 'Set the password; currentPassword is not needed just after a code sign-in',
  method: 'put',
  path: '/me/password',
  body: passwordUpdateSchema,
  response: currentUserSchema,
  async handler(context) {
    return toCurrentUser(await changePassword(context, context.body), context.signPhotoUrl);
  },
});

const requestVerificationCode = defineOperation({
  operationId: 'requestVerificationCode',
  summary: 'Email a new verification code',
  method: 'post',
  path: '/me/email/request',
  async handler(context) {
    const { email } = await getUser(context.database, context.viewerId);
    await requestEmailCode(context, { email, purpose: 'verification' });
  },
});

const verifyEmail = defineOperation({
  operationId: 'verifyEmail',
  summary: 'Verify the email address with its code',
  method: 'post',
  path: '/me/email/verify',
  body: emailVerificationSchema,
  response: currentUserSchema,
  async handler(context) {
    return toCurrentUser(await confirmEmail(context, context.body.code), context.signPhotoUrl);
  },
});

export const meOperations = [
  getCurrentUser,
  updateCurrentUser,
  setPassword,
  requestVerificationCode,
  verifyEmail,
];
