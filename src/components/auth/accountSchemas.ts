import Joi from 'joi';
import { limits } from '../../api/generated/limits';
import { createTextSchema } from '../../utils/validation';

export const emailSchema = Joi.string()
  .trim()
  .lowercase()
  .max(limits.email.maxLength)
  .email({ tlds: false })
  .messages({
    'string.empty': 'Enter your email address.',
    '*': 'Enter a valid email address, like name@example.com.',
  });

export const displayNameSchema = createTextSchema({
  ...limits.displayName,
  requiredMessage: 'Enter a display name.',
});

export const PASSWORD_HINT = `At least ${limits.password.minLength} characters.`;

// Not trimmed: a space is part of a password.
export const newPasswordSchema = Joi.string()
  .min(limits.password.minLength)
  .max(limits.password.maxLength)
  .messages({
    'string.max': `Use ${limits.password.maxLength} characters or fewer.`,
    '*': `Use at least ${limits.password.minLength} characters.`,
  });

export const emailCodeSchema = Joi.string()
  .replace(/[\s-]/g, '')
  .pattern(new RegExp(`^\\d{${limits.emailCode.length}}$`))
  .messages({ '*': `Enter the ${limits.emailCode.length}-digit code from the email.` });
