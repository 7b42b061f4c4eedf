import { z } from 'zod';
import { LIMITS } from './limits';

export const idField = z.guid('That is not a valid id.');

/** One line of user text. Control characters are refused: PostgreSQL cannot store NUL. */
export function optionalTextField(label: string, maxLength: number = LIMITS.textLength): z.ZodString {
  return z
    .string(`${label} is required.`)
    .trim()
    .max(maxLength, `${label} can be up to ${maxLength} characters.`)
    .regex(/^[^\p{Cc}]*$/u, `${label} must be one line of plain text.`);
}

export function textField(label: string, maxLength?: number): z.ZodString {
  return optionalTextField(label, maxLength).min(1, `${label} is required.`);
}

export function wholeNumberField(label: string, min: number, max: number): z.ZodNumber {
  const message = `${label} must be a whole number from ${min} to ${max}.`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

export const timeField = z.iso.datetime({ offset: true, error: 'Times must be in ISO 8601.' });

export const idParams = z.object({ id: z.string() });

/** Our own messages are whole sentences; zod's stock ones don't say which field they mean. */
export function describeIssue(message: string, field: string | undefined): string {
  return field && !message.endsWith('.') ? `${field}: ${message}` : message;
}
