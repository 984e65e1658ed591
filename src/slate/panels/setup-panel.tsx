import { useState, type ReactElement } from 'react';

import { Card } from '@/components/card';
import { FormField, useAutosaveForm } from '@/components/form';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { setupForm } from '@/domain/records/forms';
import { nextScene } from '@/domain/slate/setups';
import { positionAt, setPosition, setupOf } from '@/domain/slate/slate';
import { setupName } from '@/domain/records/wording';
import { flushTyping } from '@/store/typing';

import { act } from '../actions';
import type { SlatePanelProps } from './slate-panel';

export function SetupPanel({
  slate,
  tapped,
  onClose,
}: SlatePanelProps & { tapped: 'scene' | 'shot' | 'take' }): ReactElement {
  const [opened] = useState(slate.day);
  const [takeTyped, setTakeTyped] = useState(false);
  const form = useAutosaveForm(
    setupForm,
    { ...setupOf(opened), takeNumber: String(opened.nextTakeNumber) },
    ({ scene, shot, takeNumber }) =>
      act((current, now) => {
        const { currentScene, currentShot, nextTakeNumber } = current.day;
        return setPosition(
          current,
          {
            currentScene: scene ?? currentScene,
            currentShot: shot ?? currentShot,
            nextTakeNumber: takeNumber ?? nextTakeNumber,
          },
          now,
        );
      }),
  );

  // Measured from where the panel opened, so that typing a scene and back again keeps the take.
  const followSetup = (): void => {
    if (takeTyped) return;
    const { scene, shot } = form.texts();
    const setup = { scene: scene.trim() || opened.currentScene, shot: shot.trim() };
    form.fill({ takeNumber: String(positionAt(opened, setup).nextTakeNumber) });
  };

  const next = nextScene(setupOf(slate.day));
  const done = (): void => form.finish(onClose);
  return (
    <Panel title="Setup" recordId={slate.day.id} onClose={done}>
      <Card>
        <FormField
          form={form}
          name="scene"
          label="Scene"
          kind="code"
          onEdit={followSetup}
          onSubmitEditing={done}
        />
        <FormField
          form={form}
          name="shot"
          label="Shot"
          kind="code"
          autoFocus={tapped === 'shot'}
          onEdit={followSetup}
          onSubmitEditing={done}
        />
        <FormField
          form={form}
          name="takeNumber"
          label="Take"
          kind="number"
          autoFocus={tapped === 'take'}
          onEdit={() => setTakeTyped(true)}
          onSubmitEditing={done}
        />
      </Card>
      {next && (
        <Card>
          <Row
            title="Next scene"
            icon="skip-next"
            ink="action"
            file={setupName(next.scene, next.shot)}
            onPress={() => {
              form.fill({ ...next, takeNumber: '1' });
              flushTyping();
            }}
          />
        </Card>
      )}
    </Panel>
  );
}
