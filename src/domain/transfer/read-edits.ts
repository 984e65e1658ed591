// Turns what a file says about a record's edits into the stored form.
import type { z } from 'zod';

import type { Fields } from '../records/edited-fields';
import { inDeviceOrder, UNKNOWN_DEVICE, type Stamped } from '../records/edits';
import { idField } from '../records/fields';
import type { Edit } from '../records/schemas';
import { fileEditsSchema } from './file-schema';
import { check } from './read-file';

type Edits = Stamped['edits'];

export function readFieldEdits(sent: unknown, valueSchema: z.ZodType, place: string): Edit[] {
  const listed = [...new Map(check(fileEditsSchema, sent, place).map((edit) => [edit.by, edit])).values()];
  const standing = listed.filter(({ replaced }) => !replaced).length;
  const edits = listed.map(({ by, at, replaced, value }): Edit => {
    if (replaced) return { by, at, replaced };
    return standing > 1 && value !== undefined
      ? { by, at, value: check(valueSchema, value, place) }
      : { by, at };
  });
  return standing > 0 ? inDeviceOrder(edits) : [];
}

/** A field's only edit can be just its device, with its time in `times`. */
export function readEdits<T>(
  fields: Fields<T>,
  record: T,
  sent: Record<string, unknown>,
  place: string,
  times: Partial<Record<string, string | null>> = {},
): Edits {
  const edits: Edits = {};
  for (const field of fields.valuesOf(record).keys()) {
    const [listed, time] = [sent[field], times[field]];
    if (listed == null) continue;
    const where = `${place}, edits of ${field}`;
    const read =
      typeof listed !== 'string'
        ? readFieldEdits(listed, fields.schemaOf(field), where)
        : time
          ? [{ by: check(idField, listed, where), at: Date.parse(time) }]
          : [];
    if (read.length > 0) edits[field] = read;
  }
  return edits;
}

/**
 * For a file that gives times and no devices. Its edits count as one unknown device's, so that the later
 * replaces the earlier, but each note's as another's, so that it is never taken as seen.
 */
export function editsAt(times: Iterable<readonly [field: string, time: string | null | undefined]>): Edits {
  const edits: Edits = {};
  for (const [field, time] of times) {
    if (time) edits[field] = [{ by: UNKNOWN_DEVICE + (field === 'notes' ? time : ''), at: Date.parse(time) }];
  }
  return edits;
}
