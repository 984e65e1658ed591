import { useEffect, useState } from 'react';

type Finish = (leave: () => void) => void;

/** Several forms in one panel, such as one for each camera. The panel closes once all of them have finished. */
export class FormGroup {
  private readonly members = new Set<Finish>();

  add(finish: Finish): () => void {
    this.members.add(finish);
    return () => void this.members.delete(finish);
  }

  finish(leave: () => void): void {
    [...this.members].reduceRight<() => void>((next, finish) => () => finish(next), leave)();
  }
}

export function useFormGroup(): FormGroup {
  return useState(() => new FormGroup())[0];
}

export function useGroupMember(group: FormGroup, finish: Finish): void {
  useEffect(() => group.add(finish), [group, finish]);
}
