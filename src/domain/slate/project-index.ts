import { cameraKey, cardKey, type CardFile } from '../cards/counters';
import { fileKey, formatLabel, stepNumber } from '../cards/file-label';
import { reelOf } from '../cards/reels';
import type { Clip } from '../records/schemas';
import { setupKey, type Setup } from './setups';

/** Counts clips by a key, and within it by a number. */
class Tally {
  private readonly groups = new Map<string, Map<number, number>>();

  get size(): number {
    return this.groups.size;
  }

  add(key: string, number: number, by: number): void {
    const group = this.groups.get(key) ?? new Map<number, number>();
    const count = (group.get(number) ?? 0) + by;
    if (count > 0) group.set(number, count);
    else group.delete(number);
    if (group.size > 0) this.groups.set(key, group);
    else this.groups.delete(key);
  }

  /** How many different numbers the key has. */
  countOf(key: string): number {
    return this.groups.get(key)?.size ?? 0;
  }

  numbers(key: string): number[] {
    return [...(this.groups.get(key)?.keys() ?? [])];
  }
}

type Labelled = Pick<Clip, 'camera' | 'card' | 'fileLabel'>;

function labelled(camera: string, file: CardFile): Labelled {
  return { camera, card: file.card, fileLabel: formatLabel(file) };
}

/** The setups, files and cards that one project has used. It changes clip by clip, so that a tap scans nothing. */
export class ProjectIndex {
  private readonly takeNumbers = new Tally();
  private readonly cardNumbers = new Tally();
  /** By card, then by label. */
  private readonly files = new Map<string, Map<string, Clip[]>>();

  constructor(clips: Iterable<Clip> = []) {
    for (const clip of clips) this.count(clip, 1);
  }

  count(clip: Clip, by: 1 | -1): void {
    if (clip.removedAt !== null) return;
    this.takeNumbers.add(setupKey(clip.scene, clip.shot), clip.takeNumber, by);
    if (clip.fileLabel === '') return;
    if (clip.camera !== '') this.cardNumbers.add(cameraKey(clip.camera), clip.card, by);

    const key = cardKey(clip);
    const card = this.files.get(key) ?? new Map<string, Clip[]>();
    this.files.set(key, card);
    const label = fileKey(clip.fileLabel);
    const users = card.get(label);
    if (by < 0) card.set(label, users?.filter((user) => user !== clip) ?? []);
    else if (users) users.push(clip);
    else card.set(label, [clip]);
  }

  /** 0 when the setup has no take. */
  highestTake({ scene, shot }: Setup): number {
    return this.takeNumbers.numbers(setupKey(scene, shot)).reduce((a, b) => Math.max(a, b), 0);
  }

  nextTake(setup: Setup): number {
    return stepNumber(this.highestTake(setup), 1);
  }

  /** Every clip of that camera, card and label. */
  usersOf(file: Labelled): readonly Clip[] {
    return this.files.get(cardKey(file))?.get(fileKey(file.fileLabel)) ?? [];
  }

  firstUserOf(camera: string, file: CardFile): Clip | undefined {
    return this.usersOf(labelled(camera, file))[0];
  }

  sharesFile(clip: Clip): boolean {
    return this.usersOf(clip).length > 1;
  }

  /** The clips on the same card as `file`, in no order. */
  clipsOnCard(camera: string, file: CardFile): Clip[] {
    return [...(this.files.get(cardKey(labelled(camera, file)))?.values() ?? [])].flat();
  }

  /** What says which file a label is: "cam B, card 2". Blank where the label says so alone. */
  originOf({ camera, card, fileLabel }: Labelled): string {
    if (fileLabel === '') return '';
    const namesCamera = camera !== '' && this.cardNumbers.size > 1;
    const namesCard = this.cardNumbers.countOf(cameraKey(camera)) > 1 && !reelOf(fileLabel);
    return [namesCamera && `cam ${camera}`, namesCard && `card ${card}`].filter(Boolean).join(', ');
  }
}
