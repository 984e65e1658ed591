export const NOTE_PHRASES = [
  'PU',
  'MOS',
  'Wild',
  'Series',
  'Boom',
  'Tail slate',
  'False start',
  'Focus',
  'Sound',
] as const;

export type Phrase = (typeof NOTE_PHRASES)[number];

// A phrase counts where it stands alone between stops, so "a wild swing" still logs its files.
const STOPS = ',.;:!?\\n';
const ALONE = `(?=\\s*(?:$|[${STOPS}]))`;
const SHAPES: Partial<Record<Phrase, string>> = {
  MOS: `MOS(?=$|[\\s${STOPS}])`,
  Wild: `Wild(?: (?:lines?|tracks?)\\b|${ALONE})`,
};

const PATTERNS = Object.fromEntries(
  NOTE_PHRASES.map((phrase) => [
    phrase,
    new RegExp(`(^|[${STOPS}])( *)${SHAPES[phrase] ?? phrase + ALONE} *[${STOPS}]? *`, 'i'),
  ]),
) as Record<Phrase, RegExp>;

export function hasPhrase(notes: string, phrase: Phrase): boolean {
  return PATTERNS[phrase].test(notes);
}

export function phrasesIn(notes: string): Phrase[] {
  return NOTE_PHRASES.filter((phrase) => hasPhrase(notes, phrase));
}

export function withoutPhrase(notes: string, phrase: Phrase): string {
  if (!hasPhrase(notes, phrase)) return notes;
  return withoutPhrase(notes.replace(PATTERNS[phrase], '$1$2').replace(/[,\s]+$/, ''), phrase);
}

export function togglePhrase(notes: string, phrase: Phrase): string {
  if (hasPhrase(notes, phrase)) return withoutPhrase(notes, phrase);
  const kept = notes.replace(/ +$/, '');
  if (kept === '' || kept.endsWith('\n')) return kept + phrase;
  return /[,.;:!?]$/.test(kept) ? `${kept} ${phrase}` : `${kept}, ${phrase}`;
}

/** Words typed straight after Wild would switch it off, and the take would use up a file. A comma keeps it apart. */
export function openForTyping(notes: string): string {
  return /\bwild$/i.test(notes) && hasPhrase(notes, 'Wild') ? `${notes}, ` : notes;
}

/** The note without the comma of `openForTyping`, if nothing was typed after it. */
export function closeTyping(notes: string): string {
  return notes.replace(/\b(wild), $/i, '$1');
}

/** A take's one note, from those on its clips: each once, unless another has it as whole lines. */
export function joinNotes(notes: readonly string[]): string {
  if (notes.every((note) => note === notes[0])) return notes[0] ?? '';
  const distinct = [...new Set(notes)].filter((note) => note !== '');
  return distinct
    .filter((note) => !distinct.some((other) => other !== note && `\n${other}\n`.includes(`\n${note}\n`)))
    .join('\n');
}
