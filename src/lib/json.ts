import type { z } from 'zod';

/** Undefined when the text is missing, isn't JSON or doesn't fit the schema. */
export function parseJson<Value>(schema: z.ZodType<Value>, text: string | null): Value | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}
