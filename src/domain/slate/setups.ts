import { daySchema, type Clip } from '../records/schemas';

export interface Setup {
  scene: string;
  shot: string;
}

// Slates skip I and O, which read as 1 and 0.
const SLATE_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

/** Scenes and shots are the same whatever their letter case. */
export function setupKey(scene: string, shot: string | null): string {
  return `${scene.length}:${scene}${shot ?? ''}`.toLowerCase();
}

export function sameSetup(a: Pick<Clip, 'scene' | 'shot'>, b: Pick<Clip, 'scene' | 'shot'>): boolean {
  return setupKey(a.scene, a.shot) === setupKey(b.scene, b.shot);
}

function nextCapitals(letters: string): string {
  if (letters === '') return 'A';
  const lastLetter = letters.slice(-1);
  const following = [...SLATE_LETTERS].find((letter) => letter > lastLetter);
  return following ? letters.slice(0, -1) + following : `${nextCapitals(letters.slice(0, -1))}A`;
}

function nextLetters(letters: string): string {
  const next = nextCapitals(letters.toUpperCase());
  return /^[a-z]+$/.test(letters) ? next.toLowerCase() : next;
}

function nextDigits(digits: string): string {
  return String(BigInt(digits) + BigInt(1)).padStart(digits.length, '0');
}

function stepShot(shot: string): string {
  if (/\d$/.test(shot)) return shot.replace(/\d+$/, nextDigits);
  const letters = /(?:^|[^a-z])([a-z]{1,3})$/i.exec(shot)?.[1];
  return letters ? shot.slice(0, -letters.length) + nextLetters(letters) : `${shot}2`;
}

function withinLimits(setup: Setup): Setup | undefined {
  const { currentScene, currentShot } = daySchema.shape;
  return currentScene.safeParse(setup.scene).success && currentShot.safeParse(setup.shot).success
    ? setup
    : undefined;
}

/** The shot after this one, or undefined when its name would be too long. */
export function nextShot({ scene, shot }: Setup): Setup | undefined {
  if (shot) return withinLimits({ scene, shot: stepShot(shot) });
  const letters = /\d([a-z]{0,3})$/i.exec(scene)?.[1];
  // A scene named by a word has no number to letter, so its shots are numbered.
  if (letters === undefined) return { scene, shot: '1' };
  return withinLimits({ scene: scene.slice(0, scene.length - letters.length) + nextLetters(letters), shot });
}

/** Where Next shot leads: on from this setup to the first that has no take. */
export function firstUnusedShot(from: Setup, isUsed: (setup: Setup) => boolean): Setup | undefined {
  let next = nextShot(from);
  while (next && isUsed(next)) next = nextShot(next);
  return next;
}

/** The next scene number at its first shot, or undefined when the scene has no number. */
export function nextScene({ scene, shot }: Setup): Setup | undefined {
  const [, before = '', digits] = /^(.*?)(\d+)\D*$/.exec(scene) ?? [];
  if (!digits) return undefined;
  // A14 is an insert and R14 a reshoot: the letter belongs to scene 14 alone.
  const kept = /^[a-z]{1,2}$/i.test(before) ? '' : before;
  const firstShot = /^\d/.test(shot) ? '1' : shot && (/^[a-z]/.test(shot) ? 'a' : 'A');
  return withinLimits({ scene: kept + nextDigits(digits), shot: firstShot });
}
