import { z } from 'zod/v3';
import { AppError } from '../lib/AppError';

/** A serial or a version is stored, and Android cannot read back a record of over 2 MB. */
export const MAX_IDENTIFIER_LENGTH = 255;

export const trimmedTextSchema = z.string().trim().min(1);

export const lowercaseTextSchema = trimmedTextSchema.toLowerCase();

export const versionSchema = z
  .string()
  .max(MAX_IDENTIFIER_LENGTH)
  .transform(text => text.trim().replace(/^v/i, ''))
  .pipe(
    z.string().regex(/^\d+\.\d+\.\d+(-[\da-z-]+(\.[\da-z-]+)*)?(\+[\da-z-]+(\.[\da-z-]+)*)?$/i),
  );

/** A non-negative number, or one written as a string. */
export const quantitySchema = z
  .union([
    z.number(),
    z
      .string()
      .trim()
      .regex(/^\d+(\.\d+)?$/)
      .transform(Number),
  ])
  .pipe(z.number().finite().nonnegative());

export const byteCountSchema = quantitySchema.pipe(z.number().int().safe());

export function parseResponse<Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, unknown>,
  body: unknown,
  responseName: string,
): Output {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new AppError('invalidResponse', `Invalid ${responseName}: ${result.error.message}`);
  }
  return result.data;
}

/** Returns the unvalidated entries of the array in `body[fieldName]`. */
export function parseEntryList(body: unknown, fieldName: string, limit: number): unknown[] {
  const schema = z.object({ [fieldName]: z.custom<unknown[]>(Array.isArray) });
  const entries = parseResponse(schema, body, `list of ${fieldName}`)[fieldName] ?? [];
  if (entries.length > limit) {
    const message = `Response has ${entries.length} ${fieldName}, expected at most ${limit}`;
    throw new AppError('limitExceeded', message, { limit });
  }
  return entries;
}

/** Leaves out the entries that `schema` rejects, and counts them. */
export function parseValidEntries<Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, unknown>,
  entries: unknown[],
): { validEntries: Output[]; unreadableCount: number } {
  const validEntries = entries.flatMap(entry => {
    const result = schema.safeParse(entry);
    return result.success ? [result.data] : [];
  });
  return { validEntries, unreadableCount: entries.length - validEntries.length };
}
