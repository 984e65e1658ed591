import { cutTo } from '../records/fields';
import type { Day, Project } from '../records/schemas';
import { dayName } from '../records/wording';

// File systems allow 255 bytes, and a character takes up to four.
const LONGEST_STEM = 48;

/** A name that every phone, computer and mail app accepts, without its extension. `day` is for a one-day export. */
export function exportName(project: Pick<Project, 'name'>, day?: Day): string {
  const words = project.name
    .normalize('NFC')
    .replace(/[^\p{L}\p{M}\p{N}()_-]+/gu, ' ')
    .trim();
  const stem = cutTo(words, LONGEST_STEM).trim() || 'Project';
  if (day) return `${stem} - ${dayName(day)} - ${day.date}`;
  return /^(con|prn|aux|nul|com\d|lpt\d)$/i.test(stem) ? `${stem} project` : stem;
}
