import { useRef, useState, type ReactElement } from 'react';

import { describeSetup, editPosition } from '@/commands/slate';
import { useFormSteps } from '@/components/actions';
import { Card } from '@/components/card';
import { FormField, useAutosaveForm } from '@/components/form';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { descriptionOf } from '@/domain/records/descriptions';
import { setupForm } from '@/domain/records/forms';
import { setupName } from '@/domain/records/wording';
import type { Position } from '@/domain/slate/following';
import { nextScene, sameSetup, type Setup } from '@/domain/slate/setups';
import { positionAt } from '@/domain/slate/slate';
import { flushTyping } from '@/store/typing';

import type { SlatePanelProps } from '../open-panel';

export function SetupPanel({
  slate,
  tapped,
  onClose,
}: SlatePanelProps & { tapped: 'scene' | 'shot' | 'take' }): ReactElement {
  const [opened] = useState(slate);
  const steps = useFormSteps(opened.day.id);
  const { scene, shot, takeNumber } = opened.state;
  const initial = { scene, shot, takeNumber, description: descriptionOf(opened.project, opened.state) };
  const values = useRef(initial);
  const takeTyped = useRef(false);
  // Set once a description is typed: the setup that it was last saved under, and what that had before.
  const described = useRef<{ setup?: Setup; was: string }>(undefined);

  const save = (changed: Partial<Position & { description: string }>): void => {
    const { description, ...position } = Object.assign(values.current, changed);
    void steps.act(editPosition(opened, position));
    const typed = described.current;
    if (!typed) return;
    // A description goes with the scene as it is typed, and leaves nothing under a half-typed one.
    if (!typed.setup || !sameSetup(typed.setup, position)) {
      if (typed.setup) void steps.act(describeSetup(typed.setup, typed.was));
      described.current = { setup: position, was: descriptionOf(slate.project, position) };
    }
    void steps.act(describeSetup(position, description));
  };
  const form = useAutosaveForm(setupForm, { ...initial, takeNumber: String(takeNumber) }, save, steps);

  // Measured from where the panel opened, so that typing a scene and back again keeps the take.
  const followSetup = (): void => {
    const texts = form.texts();
    const setup = { scene: texts.scene.trim() || scene, shot: texts.shot.trim() };
    if (!takeTyped.current) form.fill({ takeNumber: String(positionAt(opened.state, setup).takeNumber) });
    if (!described.current) form.fill({ description: descriptionOf(slate.project, setup) });
  };
  const goToScene = (setup: Setup): void => {
    flushTyping();
    described.current = undefined;
    form.fill({ ...setup, takeNumber: '1', description: descriptionOf(slate.project, setup) });
    flushTyping();
  };

  const next = nextScene(slate.state);
  const done = (): void => form.finish(onClose);
  const field = { form, onSubmitEditing: done };
  return (
    <Panel title="Setup" recordId={slate.day.id} onClose={done}>
      <Card>
        <FormField {...field} name="scene" label="Scene" kind="code" onEdit={followSetup} />
        <FormField
          {...field}
          name="shot"
          label="Shot"
          kind="code"
          autoFocus={tapped === 'shot'}
          onEdit={followSetup}
        />
        <FormField
          {...field}
          name="takeNumber"
          label="Take"
          kind="number"
          autoFocus={tapped === 'take'}
          onEdit={() => (takeTyped.current = true)}
        />
        <FormField
          {...field}
          stacked
          name="description"
          label="Description"
          onEdit={() => (described.current = described.current ?? { was: '' })}
        />
      </Card>
      {next && (
        <Card>
          <Row
            title="Next scene"
            icon="skip-next"
            ink="action"
            file={setupName(next.scene, next.shot)}
            onPress={() => goToScene(next)}
          />
        </Card>
      )}
    </Panel>
  );
}
