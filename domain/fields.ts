import { z } from 'zod';

/** Counts Unicode code points, as firestore.rules does, so an emoji has length 1. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Trimmed user text of at most maxLength code points; may be empty. */
export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxLength, {
      error: `Keep it to ${maxLength.toLocaleString('en-US')} characters or fewer.`,
    });
}

/** Trimmed user text of 1 to maxLength code points. */
export function createTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return createOptionalTextSchema(maxLength).min(1, emptyMessage);
}

/** Excludes "/" so that an id from a request or a link cannot address another document path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,299}$/);

/** A local calendar date, YYYY-MM-DD. */
export const calendarDateSchema = z.iso.date();

interface FirestoreTimestamp {
  toMillis(): number;
}

function isFirestoreTimestamp(value: unknown): value is FirestoreTimestamp {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/** Epoch milliseconds, parsed from a Firestore Timestamp or from the app's JSON cache. */
export const timestampSchema = z.union([
  z.number(),
  z.custom<FirestoreTimestamp>(isFirestoreTimestamp).transform((value) => value.toMillis()),
]);
