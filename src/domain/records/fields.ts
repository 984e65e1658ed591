import { z } from 'zod';

export const LIMITS = {
  name: 80,
  scene: 20,
  shot: 10,
  camera: 20,
  prefix: 40,
  fileLabel: 64,
  fullName: 255,
  id: 64,
  notes: 2000,
  number: 999_999_999,
  padding: 6,
  camerasOnSlate: 4,
} as const;

// SQLite ends text at a NUL, and half a surrogate pair does not survive UTF-8.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Counts characters as people do: an emoji is one, although it takes two UTF-16 units. */
function fits(value: string, max: number): boolean {
  return value.length <= max || (value.length <= 2 * max && [...value].length <= max);
}

function bounded(base: z.ZodString, max: number): z.ZodString {
  return base
    .refine((value) => fits(value, max), `Use ${max} characters or fewer`)
    .refine((value) => !UNSTORABLE.test(value), 'Remove the hidden character that can’t be stored');
}

const anyText = z.string('Must be text');

/** Text kept exactly as typed. */
export function verbatim(max: number): z.ZodString {
  return bounded(anyText, max);
}

/** Text kept as typed apart from outer spaces. */
export function trimmed(max: number): z.ZodString {
  return bounded(anyText.trim(), max);
}

export function required(max: number): z.ZodString {
  return trimmed(max).min(1, 'Can’t be empty');
}

export function wholeNumber(min: number, max: number = LIMITS.number): z.ZodNumber {
  // toLocaleString would load the locale data, which takes 30 ms of every launch.
  const message = `Enter a whole number from ${min} to ${String(max).replace(/\B(?=(\d{3})+$)/g, ',')}`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

/** The form's twin of a number field. NFKC reads the full-width digits of East Asian keyboards. */
export function typedNumber(schema: z.ZodNumber): z.ZodType<number, string> {
  return z
    .string()
    .transform((typed) => typed.normalize('NFKC').trim())
    .transform((digits) => (/^\d+$/.test(digits) ? Number(digits) : NaN))
    .pipe(schema);
}

export const idField = verbatim(LIMITS.id).min(1, 'Can’t be empty');
export const dateField = z.iso.date('Enter a real date, such as 2025-03-04');
export const timestampField = z.iso.datetime({ precision: 3 });
