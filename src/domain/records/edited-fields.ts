// A record as a merge sees it: named fields, each edited and merged by itself.
import { z } from 'zod';

import { cameraKey, sortCounters } from '../cards/counters';
import { sameValue } from './change';
import { descriptionKey } from './descriptions';
import {
  CLIP_EDITS,
  clipSchema,
  counterSchema,
  DAY_EDITS,
  daySchema,
  descriptionSchema,
  PROJECT_EDITS,
  projectSchema,
  type Clip,
  type Day,
  type Project,
} from './schemas';

export type Values = ReadonlyMap<string, unknown>;

export interface Fields<T> {
  valuesOf(record: T): Values;
  /** The names of the fields of `after` that `before` lacks, or has another value for. */
  changed(before: T, after: T): string[];
  /** Sets the fields given, and leaves the rest. */
  withValues(record: T, values: Values): T;
  schemaOf(name: string): z.ZodType;
}

/** A list in a record, each of whose items is a field. */
interface List<T, Item> {
  schema: z.ZodObject;
  nameOf(item: Item): string;
  itemsOf(record: T): readonly Item[];
  holding(items: Item[]): Partial<T>;
}

function pick(source: unknown, keys: readonly string[]): Record<string, unknown> {
  const picked: Record<string, unknown> = {};
  for (const key of keys) picked[key] = (source as Record<string, unknown>)[key];
  return picked;
}

/** The value of a group of one key is that key's, and of a larger group an object of its keys. */
function fields<T, Item>(
  schema: z.ZodObject,
  groups: Record<string, readonly (keyof T & string)[]>,
  list?: List<T, Item>,
): Fields<T> {
  const keysOf = new Map(Object.entries(groups));
  const itemKeys = Object.keys(list?.schema.shape ?? {});
  const schemas = new Map<string, z.ZodType>();
  return {
    valuesOf(record) {
      const values = new Map<string, unknown>();
      for (const [name, keys] of keysOf) values.set(name, keys[1] ? pick(record, keys) : record[keys[0]!]);
      list?.itemsOf(record).forEach((item) => values.set(list.nameOf(item), pick(item, itemKeys)));
      return values;
    },
    changed(before, after) {
      const names: string[] = [];
      for (const [name, keys] of keysOf)
        if (!keys.every((key) => sameValue(before[key], after[key]))) names.push(name);
      if (!list || list.itemsOf(before) === list.itemsOf(after)) return names;
      const earlier = new Map(list.itemsOf(before).map((item) => [list.nameOf(item), item]));
      for (const item of list.itemsOf(after)) {
        const was = earlier.get(list.nameOf(item));
        if (was !== item && !(was && sameValue(pick(was, itemKeys), pick(item, itemKeys))))
          names.push(list.nameOf(item));
      }
      return names;
    },
    withValues(record, values) {
      const next = { ...record } as T & object;
      const items: Item[] = [];
      for (const [name, value] of values) {
        const keys = keysOf.get(name);
        if (keys) Object.assign(next, keys[1] ? value : { [keys[0]!]: value });
        else items.push(value as Item);
      }
      if (!list || items.length === 0) return next;
      const named = new Map([...list.itemsOf(record), ...items].map((item) => [list.nameOf(item), item]));
      return { ...next, ...list.holding([...named.values()]) };
    },
    schemaOf(name) {
      const keys = keysOf.get(name);
      if (!keys) return list!.schema;
      if (!keys[1]) return schema.shape[keys[0]!];
      if (!schemas.has(name)) schemas.set(name, z.object(pick(schema.shape, keys) as z.ZodRawShape));
      return schemas.get(name)!;
    },
  };
}

function eachAlone<Key extends string>(keys: readonly Key[]): Record<string, Key[]> {
  return Object.fromEntries(keys.map((key) => [key, [key]]));
}

export function counterField(camera: string): string {
  return `counter ${cameraKey(camera)}`;
}

export const PROJECT_FIELDS = fields<Project, Project['descriptions'][number]>(
  projectSchema,
  eachAlone(PROJECT_EDITS),
  {
    schema: descriptionSchema,
    nameOf: (setup) => `description ${descriptionKey(setup)}`,
    itemsOf: (project) => project.descriptions,
    holding: (descriptions) => ({ descriptions }),
  },
);

export const DAY_FIELDS = fields<Day, Day['counters'][number]>(daySchema, DAY_EDITS, {
  schema: counterSchema,
  nameOf: ({ camera }) => counterField(camera),
  itemsOf: (day) => day.counters,
  holding: (counters) => ({ counters: sortCounters(counters) }),
});

export const CLIP_FIELDS = fields<Clip, never>(clipSchema, {
  ...eachAlone(CLIP_EDITS),
  fileLabel: ['fileLabel', 'filePrefix', 'fileNumber', 'filePadding'],
});
