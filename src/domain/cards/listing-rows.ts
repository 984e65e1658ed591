// Finds the file names in one row of a list, among its sizes, dates, checksums and other columns.
import { kindOfExtension, splitName } from './file-kinds';
import { LONGEST_NAME, readFileName } from './naming-schemes';

const LONGEST_PATH = 1024;
const CELL_BREAK = /<[^<>]{0,200}>|[\t,;|"“”<>]| {2,}| (?:->|=>|→) /;
const EXTENSION = /\.([a-z\d]{2,7})(?![\w/\\-]|\.[a-z\d]{2,7}\b)/gi;

// What reports, chat apps and checksum tools put before a name. A card's names have no colon.
const LEAD_IN = new RegExp(
  `^(?:${[
    /[\s'‘`*•·–—✓✔✅=:&([{,;]+/,
    /[+>#-]+\s/,
    /.{0,200}:(?:\d\d)?(?:\s?[AP]M)?\]?\s/,
    /#?\d{1,5}[.)]\s/,
    /[\d.]{1,15}\s?(?:[KMGT]i?B?|B|bytes)\]?\s/,
    /[\da-f]{16,128}\s/,
    /(?:and|ok|info|file|copied|copying|checked|verified|verifying|done|passed|success|md5|sha\d{1,3}|xxh\w{0,8})\]?\s/,
    /[^/\\]{1,60} [–—-] (?=[a-z_]{1,4}\d{4,5}\.)/,
    /[\d./-]{1,15}\s(?=[a-z]\S{0,60}\d{3}\S{0,60}$)/,
  ]
    .map(({ source }) => source)
    .join('|')})`,
  'i',
);

const NOT_A_NAME =
  /^(?:[\da-f]{12,}|[\da-f]{8}-[\da-f-]{27}|(?:h|x|sha|xxh|xxhash|rec|bt|iso|ei|prores|dnxh[dr]|clips|proj|uhd|hd)[ .-]?(?!0)\d{3,4}|clips\d{3}|(?:card|reel|roll|mag|day|cam|camera)[ _-]?\d+)$/i;
const LIKE_A_NAME = /^(?:\d{3}_\d{4}|0\d{4}|\d{6,8}_\d{3,4}|[\w-]*[a-z][\w-]*\d{3})$/i;

export interface RowName {
  /** The name with whatever folders the row gives. */
  path: string;
  /** It has no extension and follows no maker's scheme, so it may be some other word. */
  doubtful: boolean;
}

function isDistinctive(name: string): boolean {
  const reading = readFileName(name);
  return 'count' in reading && reading.distinctive && !NOT_A_NAME.test(name);
}

export function lastSegment(path: string): string {
  return path.split(/[\\/]/).findLast((part) => part !== '') ?? '';
}

export function withoutLeadIn(text: string): string {
  let rest = text.slice(-LONGEST_PATH);
  for (let lead = LEAD_IN.exec(rest); lead; lead = LEAD_IN.exec(rest)) rest = rest.slice(lead[0].length);
  return rest;
}

/** Words before a maker's name are no part of it. Other names may hold spaces. */
function withoutLeadingWords(path: string): string {
  const word = path.slice(path.lastIndexOf(' ') + 1);
  return word !== path && !/[\\/]/.test(path) && !/-T\d{3}|\d{4}-\d\d-\d\d/.test(word) && isDistinctive(word)
    ? word
    : path;
}

function namesWithExtensions(cell: string): string[] {
  const paths: string[] = [];
  let from = 0;
  for (const { 0: ending, 1: extension = '', index } of cell.matchAll(EXTENSION)) {
    if (!kindOfExtension(extension)) continue;
    paths.push(withoutLeadingWords(withoutLeadIn(cell.slice(from, index + ending.length))));
    from = index + ending.length;
  }
  return paths;
}

function bareNames(cell: string): RowName[] {
  const words = cell.split(' ').filter((word) => {
    const name = lastSegment(word);
    return name.length <= LONGEST_NAME && /\d{3}/.test(name) && !NOT_A_NAME.test(name);
  });
  const sure = words.filter((word) => isDistinctive(lastSegment(word)));
  const whole = withoutLeadIn(cell).trim();
  if (sure.length === 1 && whole.endsWith(sure[0] ?? '')) {
    return [{ path: withoutLeadingWords(whole), doubtful: false }];
  }
  if (sure.length > 0) return sure.map((path) => ({ path, doubtful: false }));

  const likely = words.filter((word) => LIKE_A_NAME.test(lastSegment(word)));
  const name = lastSegment(whole);
  const spaced = likely.length < 2 && /^\D.* \S*0\d{2,5}$/.test(name) && !NOT_A_NAME.test(name);
  return (spaced ? [whole] : likely).map((path) => ({ path, doubtful: true }));
}

/** A shell escapes the spaces in a name, and so does a file's address. */
function unescaped(row: string): string {
  const plain = row.replace(/\\ (?=\S)/g, ' ');
  return row.includes('file://') ? plain.replace(/%20/g, ' ') : plain;
}

/** A name in quotes stays whole, whatever it holds. */
function cellsOf(row: string): string[] {
  return row
    .split('"')
    .flatMap((part, index) =>
      index % 2 === 1 && /^[^\t]*\.\w{3,4}$/.test(part) ? [part] : part.split(CELL_BREAK),
    )
    .filter((cell) => cell.length > 3);
}

export function namesInRow(row: string): RowName[] {
  const cells = cellsOf(unescaped(row)).map((cell) => ({ cell, paths: namesWithExtensions(cell) }));
  const files = cells.flatMap(({ paths }) => paths).map((path) => ({ path, doubtful: false }));
  // A row that names its clip with no extension may still have a look or a sidecar in another column.
  if (files.some(({ path }) => splitName(path).kind !== 'companion')) return files;
  const bare = cells.flatMap(({ cell, paths }) => (paths.length > 0 ? [] : bareNames(cell)));
  const sure = bare.filter(({ doubtful }) => !doubtful);
  return [...files, ...(sure.length > 0 ? sure : bare)];
}
