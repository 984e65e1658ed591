import { LIMITS } from '../records/fields';
import { fileCountSchema, type FileCount, type Clip } from '../records/schemas';

export const FIRST_FILE: FileCount = { prefix: 'C', number: 1, padding: 4 };

export type ClipFile = Pick<Clip, 'fileLabel' | 'filePrefix' | 'fileNumber' | 'filePadding'>;

export const NO_FILE: ClipFile = { fileLabel: '', filePrefix: null, fileNumber: null, filePadding: null };

export function formatLabel({ prefix, number, padding }: FileCount): string {
  return prefix + String(number).padStart(padding, '0');
}

/** Cards ignore letter case in file names, so the log does too. */
export function fileKey(label: string): string {
  return label.toLowerCase();
}

export function stepNumber(number: number, by: number): number {
  return Math.min(Math.max(number + by, 0), LIMITS.number);
}

export function stepFile({ prefix, number, padding }: FileCount, by: number): FileCount {
  return { prefix, number: stepNumber(number, by), padding };
}

export function outgrowsDigits({ number, padding }: FileCount): boolean {
  return String(number).length > padding;
}

export function clipFile(count: FileCount): ClipFile {
  return {
    fileLabel: formatLabel(count),
    filePrefix: count.prefix,
    fileNumber: count.number,
    filePadding: count.padding,
  };
}

export function countOf(file: Partial<ClipFile>): FileCount | undefined {
  const { filePrefix: prefix, fileNumber: number, filePadding: padding } = file;
  return prefix == null || number == null || padding == null ? undefined : { prefix, number, padding };
}

function readDigits(prefix: string, digits: string, padding: number): FileCount | undefined {
  if (!/^\d+$/.test(digits)) return undefined;
  const count = { prefix, number: Number(digits), padding };
  return formatLabel(count) === prefix + digits && fileCountSchema.safeParse(count).success
    ? count
    : undefined;
}

/** Splits a typed or imported label, keeping a known prefix and padding where they still fit. */
export function readLabel(label: string, known?: FileCount): ClipFile {
  const run = /\d*$/.exec(label)?.[0] ?? '';
  // Where a folder number runs into the counter, as in P1001342, the counter is four digits.
  const digits = run.length > LIMITS.padding ? run.slice(-4) : run;
  const count =
    (known && label.startsWith(known.prefix)
      ? readDigits(known.prefix, label.slice(known.prefix.length), known.padding)
      : undefined) ?? readDigits(label.slice(0, label.length - digits.length), digits, digits.length);
  return count ? clipFile(count) : { ...NO_FILE, fileLabel: label };
}
