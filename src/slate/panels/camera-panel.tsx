import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Card, Section } from '@/components/card';
import { FormField, useAutosaveForm } from '@/components/form';
import { Panel } from '@/components/panel';
import { OptionRow } from '@/components/row';
import { cameraChoices, chooseCamera, switchCamera, type CameraChoice } from '@/domain/slate/cameras';
import { sameCamera } from '@/domain/cards/counters';
import { formatLabel } from '@/domain/cards/file-label';
import { cameraForm } from '@/domain/records/forms';
import { announce } from '@/platform/announce';
import { useLogbook } from '@/store/hooks';
import { logbook } from '@/store/launch';
import { selectCameraHasRolled } from '@/store/queries';

import { act } from '../actions';
import type { SlatePanelProps } from './slate-panel';

export function CameraPanel({ slate, onClose }: SlatePanelProps): ReactElement {
  const { day } = slate;
  const rolledToday = useLogbook(({ log }) => log?.index.hasCamera(day.camera) ?? false);
  // Until the other days answer, assume that it has: a wrong rename would move its counter.
  const [rolledElsewhere, setRolledElsewhere] = useState(true);
  useEffect(() => {
    logbook()
      .query((db) => selectCameraHasRolled(db, day))
      .then(setRolledElsewhere, console.warn);
  }, [day]);
  const hasRolled = rolledToday || rolledElsewhere;

  // The camera changes when the panel closes, not on each keystroke.
  const form = useAutosaveForm(cameraForm, { camera: day.camera }, () => {});
  const typed = cameraForm.safeParse(useWatch({ control: form.control })).data?.camera;
  const chosen = typed === undefined ? undefined : chooseCamera(slate, typed, hasRolled);
  const listed = cameraChoices(slate, hasRolled);
  const choices =
    chosen && !listed.some(({ camera }) => sameCamera(camera, chosen.camera)) ? [chosen, ...listed] : listed;

  const change = (choice: CameraChoice | undefined): void => {
    if (choice && choice.camera !== day.camera) {
      act((current, now) => switchCamera(current, choice, now));
      announce(`Camera ${choice.camera}, next file ${formatLabel(choice.next)}`);
    }
    onClose();
  };
  const done = (): void => form.finish(() => change(chosen));
  const details = { known: undefined, rename: `Renames camera ${day.camera}`, new: 'New, unchecked' };

  return (
    <Panel title="Camera" recordId={day.id} onClose={done}>
      <Card>
        <FormField form={form} name="camera" label="Camera" kind="code" onSubmitEditing={done} />
      </Card>
      <Section title="Next file on each">
        <Card>
          {choices.map((choice) => (
            <OptionRow
              key={choice.camera}
              title={`Camera ${choice.camera}`}
              detail={details[choice.kind]}
              file={formatLabel(choice.next)}
              chosen={chosen !== undefined && sameCamera(choice.camera, chosen.camera)}
              onPress={() => change(choice)}
            />
          ))}
        </Card>
      </Section>
    </Panel>
  );
}
