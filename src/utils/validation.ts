import Joi from 'joi';

/** Counts code points of the trimmed, composed text, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text.trim().normalize('NFC')).length;
}

interface TextRule {
  minLength?: number;
  maxLength: number;
  /** Shown for empty text. Without it, the text is optional. */
  requiredMessage?: string;
}

export function createTextSchema({
  minLength = 0,
  maxLength,
  requiredMessage,
}: TextRule): Joi.StringSchema {
  const schema = Joi.string()
    .trim()
    .custom((text: string, helpers) => {
      const characterCount = countCharacters(text);
      if (characterCount < minLength) {
        return helpers.message({ custom: `Use at least ${minLength} characters.` });
      }
      if (characterCount > maxLength) {
        return helpers.message({ custom: `Use ${maxLength} characters or fewer.` });
      }
      return text;
    });
  return requiredMessage === undefined
    ? schema.allow('')
    : schema.required().messages({ 'string.empty': requiredMessage });
}
