import { setupKey } from '../slate/setups';
import type { Clip, Description, Project } from './schemas';

type OfSetup = Pick<Clip, 'scene' | 'shot'>;

export function descriptionKey({ scene, shot }: OfSetup): string {
  return setupKey(scene, shot);
}

const tables = new WeakMap<readonly Description[], Map<string, Description>>();

function find({ descriptions }: Project, setup: OfSetup): Description | undefined {
  const table = tables.get(descriptions) ?? new Map(descriptions.map((each) => [descriptionKey(each), each]));
  tables.set(descriptions, table);
  return table.get(descriptionKey(setup));
}

/** Blank if the setup has none. */
export function descriptionOf(project: Project, setup: OfSetup): string {
  return find(project, setup)?.text ?? '';
}

/** A cleared description stays as blank text, so that clearing it can travel. */
export function withDescription(project: Project, setup: OfSetup, text: string): Project {
  const held = find(project, setup);
  if (text === (held?.text ?? '')) return project;
  const descriptions = held
    ? project.descriptions.map((each) => (each === held ? { ...held, text } : each))
    : [...project.descriptions, { scene: setup.scene, shot: setup.shot ?? '', text }];
  return { ...project, descriptions };
}
