import type { z } from 'zod';
import { ApiError } from './errors.js';

// Used where a schema has no message of its own.
const describeIssue: z.core.$ZodErrorMap = issue => {
  const field = issue.path?.findLast(key => typeof key === 'string');
  if (field === undefined) {
    return 'That request could not be read.';
  }
  return issue.input === undefined ? `“${field}” is required.` : `“${field}” is not valid.`;
};

/** Throws a 400 that carries the first problem of each field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) {
    return result.data;
  }
  const { issues } = result.error;
  const fields: Record<string, string> = {};
  for (const { path, message } of issues) {
    if (path[0] !== undefined) {
      fields[String(path[0])] ??= message;
    }
  }
  throw new ApiError(400, 'invalid_input', issues[0]?.message ?? result.error.message, fields);
}
