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
  /** A merge keeps every note that was written apart, so a stored note can be longer than a typed one. */
  keptNotes: 20_000,
  number: 999_999_999,
  padding: 6,
  camerasOnSlate: 4,
  camerasADay: 100,
  clipsADay: 30_000,
  days: 2000,
  descriptions: 20_000,
  spareFiles: 1000,
  aliases: 100,
  devices: 200,
} as const;

// SQLite ends text at a NUL, and half a surrogate pair does not survive UTF-8.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Counts characters as people do: an emoji is one, although it takes two UTF-16 units. */
function fits(value: string, max: number): boolean {
  return value.length <= max || (value.length <= 2 * max && [...value].length <= max);
}

export function cutTo(text: string, max: number): string {
  return fits(text, max) ? text : [...text].slice(0, max).join('');
}

/** toLocaleString would load the locale data, which takes 30 ms of every launch. */
export function withCommas(number: number): string {
  return String(number).replace(/\B(?=(\d{3})+$)/g, ',');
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
  const message = `Enter a whole number from ${min} to ${withCommas(max)}`;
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
