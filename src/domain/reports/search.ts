import { descriptionOf } from '../records/descriptions';
import type { Project } from '../records/schemas';
import { setupName } from '../records/wording';
import type { Take } from '../slate/takes';
import { fold } from './fold';
import { isCircled, sceneOf, setupsOf, type LoggedDay, type SetupLog } from './setup-logs';

export type Filter = 'all' | 'circled' | 'no-circle';

export interface Query {
  text: string;
  filter: Filter;
  /** Under No circle, this day's setups come first. */
  dayId?: string;
}

export interface Found {
  setup: SetupLog;
  /** Those of its takes that match. */
  takes: readonly Take[];
}

/** A setup's text, folded. Line breaks part the fields, so that no word can match across two. */
interface Words {
  scene: string;
  name: string;
  ofSetup: string;
}

// A take stays the same object until it is edited, so its text is folded once.
const foldedTakes = new WeakMap<Take, string>();

function takeWords(take: Take): string {
  const known = foldedTakes.get(take);
  if (known !== undefined) return known;
  let text = take.notes;
  for (const { fileLabel, fullName } of take.clips) text += `\n${fileLabel}\n${fullName ?? ''}`;
  const words = fold(text);
  foldedTakes.set(take, words);
  return words;
}

/** "14A / 2", "14A/2" and "14A 2" are one name. */
function nameParts(folded: string): string[] {
  return folded.split(/[\s/]+/).filter(Boolean);
}

/** 0 for the setup that was named, 1 for the rest of its scene, and 2 for any other match. */
function closeness({ scene, name }: Words, typed: string, parts: readonly string[]): number {
  if (parts[0] === undefined || !scene.startsWith(parts[0])) return 2;
  if (nameParts(name).join(' ') === parts.join(' ')) return 0;
  return [scene, sceneOf(scene)].some((each) => each === parts[0] || each === typed) ? 1 : 2;
}

const SETUPS_AT_ONCE = 500;

/** One version of a project's log, ready to search. */
export class Catalogue {
  /** In natural order. */
  readonly setups: readonly SetupLog[];
  private readonly words: Words[] = [];

  constructor(
    private readonly project: Project,
    days: readonly LoggedDay[],
  ) {
    this.setups = setupsOf(days);
  }

  /** Folds the text of a few setups from `start`, so that the first search need not. Gives where to go on, if anywhere. */
  foldAhead(start: number): number | undefined {
    const end = start + SETUPS_AT_ONCE;
    this.setups.slice(start, end).forEach((setup, at) => {
      this.wordsOf(setup, start + at);
      setup.takes.forEach(takeWords);
    });
    return end < this.setups.length ? end : undefined;
  }

  /** A take matches if each word typed is somewhere in it or in its setup. */
  search({ text, filter, dayId }: Query): Found[] {
    const typed = fold(text).trim();
    const terms = [...new Set(typed.split(/\s+/).filter(Boolean))];
    const parts = nameParts(typed);
    const ranks: Found[][] = [];
    this.setups.forEach((setup, at) => {
      if (filter !== 'all' && setup.hasCircle !== (filter === 'circled')) return;
      const matching = terms.length > 0 ? this.matching(setup, at, terms) : setup.takes;
      const takes = filter === 'circled' ? matching.filter(isCircled) : matching;
      if (takes.length === 0) return;
      const waits = filter === 'no-circle' && !setup.takes.some((take) => take.dayId === dayId);
      const rank = terms.length > 0 ? closeness(this.wordsOf(setup, at), typed, parts) : 0;
      (ranks[rank + (waits ? 3 : 0)] ??= []).push({ setup, takes });
    });
    return ranks.flat();
  }

  private matching(setup: SetupLog, at: number, terms: readonly string[]): readonly Take[] {
    const { ofSetup } = this.wordsOf(setup, at);
    const missing = terms.filter((term) => !ofSetup.includes(term));
    if (missing.length === 0) return setup.takes;
    return setup.takes.filter((take) => {
      const words = takeWords(take);
      return missing.every((term) => words.includes(term));
    });
  }

  private wordsOf(setup: SetupLog, at: number): Words {
    const known = this.words[at];
    if (known) return known;
    const name = fold(setupName(setup.scene, setup.shot));
    const ofSetup = `${name}\n${name.replace(' / ', '/')}\n${fold(descriptionOf(this.project, setup))}`;
    return (this.words[at] = { scene: fold(setup.scene), name, ofSetup });
  }
}
