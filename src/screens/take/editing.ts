import type { Command } from '@/commands/command';
import type { FormSteps } from '@/components/actions';
import type { FormGroup } from '@/components/form-group';
import type { Slate } from '@/domain/slate/slate';
import type { Take } from '@/domain/slate/takes';

/** What the parts of the Take Editor share. */
export interface Editing {
  slate: Slate;
  /** As it is now. */
  take: Take;
  steps: FormSteps;
  group: FormGroup;
  /** Finishes the editor's forms, runs the command with an Undo toast, and closes. */
  conclude(command: Command, message: string): void;
}
