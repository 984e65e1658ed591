// Turns a pasted list into files. It follows the folders of `ls -R`, `dir /s` and `tree`, and takes
// the times that `ls -l` and `dir` give. A report's times are left out: they may be those of the copy.
import { lastSegment, namesInRow, type RowName } from './listing-rows';
import { secondsOfDay } from './naming-schemes';

export interface ListedFile {
  /** Outermost first. */
  folders: readonly string[];
  name: string;
  /** When it was last written, in seconds after midnight. */
  time?: number;
  doubtful?: boolean;
}

const CLOCK = String.raw`(?<hours>\d\d?):(?<minutes>\d\d)(?::(?<seconds>\d\d)(?:\.\d+)?)?(?: ?(?<half>[AP])\.?M\b\.?)?`;
const LS_LINE = new RegExp(
  `^(?:\\d+ +)?(?<type>[-dl])[-rwxsStT]{9}\\S? .{0,120}? ` +
    `(?:${CLOCK}(?: [+-]\\d{4}| (?:19|20)\\d\\d(?= ))?|(?:\\d\\d?\\.? [^\\s\\d]+|[^\\s\\d]+ +\\d\\d?) +(?:19|20)\\d\\d) +(?<name>.+)`,
  'i',
);
const DIR_LINE = new RegExp(
  `^(?:(?<type>[-d])[-a-z]{4,5} +)?\\d{1,4}[./-]\\w{1,3}[./-]\\d{1,4}\\.? +${CLOCK} +` +
    `(?:(?<folder><\\w+>) +|\\d+(?:[,.'’ ]\\d{3})* +)?(?<name>.+)`,
  'i',
);
const TREE_BRANCH = /^(?:[ │├└─┬┃┣┗━|]|[+\\`](?=--)|-(?=-)|(?<=-)-)*/;
const FOLDER_HEADING =
  /^(?:Directory(?: of|:)|Verzeichnis von|Répertoire de|Directorio de) +(.+)|^([^:]+):$/i;
const CARD_HEADING = /^[\w ]{0,12}\b(?:card|cam|camera|reel|roll|mag)\b[\w ,#-]{0,16}$/i;
// Colour codes, byte-order marks, and the direction marks that Windows puts around copied paths.
const INVISIBLE = /\u001b\[[\d;]{0,20}m|[\0\u200b-\u200f\u202a-\u202e\ufeff]/g;

export function splitLines(text: string, limit?: number): string[] {
  return text.split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/, limit);
}

export function splitPath(path: string): string[] {
  return path.split(/[\\/]/).filter((part) => part !== '' && part !== '.');
}

function clockTime({
  hours,
  minutes,
  seconds = '0',
  half,
}: Partial<Record<string, string>>): number | undefined {
  if (hours === undefined) return undefined;
  const hour = half ? (Number(hours) % 12) + (half.toUpperCase() === 'P' ? 12 : 0) : Number(hours);
  return secondsOfDay(hour, Number(minutes), Number(seconds));
}

/** A report's row gives one file several times: by name, at its source and at each destination. */
function oncePerName(names: readonly RowName[]): RowName[] {
  const first = new Map<string, RowName>();
  for (const found of names) {
    const name = lastSegment(found.path);
    const held = first.get(name);
    if (!held || held.path === name) first.set(name, found);
  }
  return [...first.values()];
}

const DEEPEST_TREE = 32;

/** How many characters of a line are its indent or the branches of a tree. */
export function indentOf(line: string): number {
  return TREE_BRANCH.exec(line.slice(0, 4 * DEEPEST_TREE))?.[0].length ?? 0;
}

export function listFiles(lines: readonly string[]): ListedFile[] {
  const files: ListedFile[] = [];
  let section: string[] = [];
  const branches: { indent: number; name: string }[] = [];

  for (const raw of lines) {
    const line = raw
      .replace(INVISIBLE, '')
      .replace(/[\u00a0\u202f]/g, ' ')
      .normalize('NFC')
      .trimEnd();
    const detailed = (LS_LINE.exec(line.trimStart()) ?? DIR_LINE.exec(line.trimStart()))?.groups;
    const indent = detailed ? 0 : indentOf(line);
    const row = detailed?.name ?? line.slice(indent);
    if (row === '') continue;

    const heading = detailed ? null : FOLDER_HEADING.exec(row);
    const names = oncePerName(namesInRow(heading?.[1] ?? heading?.[2] ?? row));
    const isFolder = heading !== null || detailed?.type === 'd' || detailed?.folder !== undefined;
    while ((branches.at(-1)?.indent ?? -1) >= indent) branches.pop();
    const above = [...section, ...branches.map(({ name }) => name)];

    for (const { path, doubtful } of names) {
      if (doubtful && isFolder) continue;
      const parts = splitPath(path);
      const name = parts.pop() ?? '';
      const time = detailed && !isFolder ? clockTime(detailed) : undefined;
      files.push({ folders: [...above, ...parts], name, time, doubtful });
    }
    if (heading) section = splitPath(heading[1] ?? heading[2] ?? '').slice(-DEEPEST_TREE);
    else if (indent === 0 && !detailed && names.length === 0 && CARD_HEADING.test(row)) section = [row];
    else if (!detailed) branches.push({ indent, name: lastSegment(row.slice(-255)) });
  }
  return files;
}
