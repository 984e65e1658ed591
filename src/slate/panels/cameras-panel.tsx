import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { addCamera, removeCamera, renameCamera } from '@/commands/cameras';
import { useFormSteps, type FormSteps } from '@/components/actions';
import { Card } from '@/components/card';
import { FormField, useAutosaveForm } from '@/components/form';
import { useFormGroup, useGroupMember, type FormGroup } from '@/components/form-group';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { useViewChange } from '@/components/stray-taps';
import { formatLabel } from '@/domain/cards/file-label';
import { cameraForm } from '@/domain/records/forms';
import { nextFreeLetter, renameFault } from '@/domain/slate/cameras';
import { lineOf, type Slate } from '@/domain/slate/slate';
import { logbook } from '@/store/launch';
import { flushTyping } from '@/store/typing';

import type { SlatePanelProps } from '../open-panel';

interface CameraCardProps {
  slate: Slate;
  /** Its name when it came into the panel. */
  opened: string;
  steps: FormSteps;
  group: FormGroup;
  onRemoved: () => void;
}

function CameraCard({ slate, opened, steps, group, onRemoved }: CameraCardProps): ReactElement {
  const [camera, setCamera] = useState(opened);
  const rename = ({ camera: name = camera }): void => {
    if (renameFault(slate, camera, name)) return;
    void steps.act(renameCamera(camera, name));
    setCamera(name);
  };
  const form = useAutosaveForm(cameraForm, { camera: opened }, rename, steps);
  const message = renameFault(slate, camera, useWatch({ control: form.control, name: 'camera' }).trim());
  useGroupMember(group, (leave) =>
    form.finish(leave, message === undefined ? undefined : { field: 'Camera', message }),
  );
  const file = lineOf(slate, camera)?.file;
  const remove = (): void => {
    void steps.act(removeCamera(camera));
    onRemoved();
  };
  return (
    <Card>
      <FormField form={form} name="camera" label="Camera" kind="code" fault={message} />
      <Row
        title="Next file"
        file={file && formatLabel(file)}
        action={
          slate.state.lines.length > 1
            ? { name: `Remove, camera ${camera}`, words: 'Remove', ink: 'destructive', onPress: remove }
            : undefined
        }
      />
    </Card>
  );
}

export function CamerasPanel({ slate, onClose }: SlatePanelProps): ReactElement {
  const steps = useFormSteps(slate.day.id);
  const group = useFormGroup();
  // The cards keep their order while a name is typed, although the readout sorts by name.
  const [cards, setCards] = useState(() => slate.state.lines.map(({ camera }, key) => ({ key, camera })));
  useViewChange(String(cards.length));
  const letter = nextFreeLetter(slate);
  const add = (): void => {
    flushTyping();
    const current = logbook().slateOf(slate.day.id);
    const camera = current && nextFreeLetter(current);
    if (camera === undefined) return;
    void steps.act(addCamera);
    setCards((shown) => [...shown, { key: (shown.at(-1)?.key ?? 0) + 1, camera }]);
  };
  return (
    <Panel title="Cameras" recordId={slate.day.id} onClose={() => group.finish(onClose)}>
      {cards.map(({ key, camera }) => (
        <CameraCard
          key={key}
          slate={slate}
          opened={camera}
          steps={steps}
          group={group}
          onRemoved={() => setCards(cards.filter((card) => card.key !== key))}
        />
      ))}
      {letter !== undefined && (
        <Card>
          <Row title="Add camera" icon="plus-thick" ink="action" file={letter} onPress={add} />
        </Card>
      )}
    </Panel>
  );
}
