import type { Change } from '@/domain/records/change';
import type { Clip } from '@/domain/records/schemas';
import { clipsIn } from '@/domain/slate/day-log';
import { ProjectIndex } from '@/domain/slate/project-index';

import { daysOf, type Library } from './library';

/** Look-ups over the clips in a library's logs. They change in place, in step with it. */
export class LoadedClips {
  private readonly clips = new Map<string, Clip>();
  private readonly indexes = new Map<string, ProjectIndex>();

  find(id: string): Clip | undefined {
    return this.clips.get(id);
  }

  indexOf({ days, logs }: Library, projectId: string): ProjectIndex {
    const index =
      this.indexes.get(projectId) ??
      new ProjectIndex(
        daysOf(days, projectId)
          .flatMap(({ id }) => logs.get(id) ?? [])
          .flatMap(clipsIn),
      );
    this.indexes.set(projectId, index);
    return index;
  }

  /** Adds clips, or newer versions of them. */
  put({ days }: Library, clips: readonly Clip[]): void {
    const count = (clip: Clip | undefined, by: 1 | -1): void =>
      clip && this.indexes.get(days.get(clip.dayId)?.projectId ?? '')?.count(clip, by);
    for (const clip of clips) {
      count(this.clips.get(clip.id), -1);
      count(clip, 1);
      this.clips.set(clip.id, clip);
    }
  }

  /** For a change that may delete anything or move days between projects. The indexes are built again when needed. */
  reshape(library: Library, change: Change): void {
    this.indexes.clear();
    this.put(library, change.clips ?? []);
    for (const id of change.deletedClips ?? []) this.clips.delete(id);
    if (!change.deletedDays?.length && !change.deletedProjects?.length) return;
    for (const clip of this.clips.values()) if (!library.days.has(clip.dayId)) this.clips.delete(clip.id);
  }
}
