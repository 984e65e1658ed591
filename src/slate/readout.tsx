import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Position } from '@/domain/slate/following';
import { emsOf } from '@/theme/fit-readout';
import { radius, space, TARGET } from '@/theme/metrics';
import { themed } from '@/theme/theme';

import { CameraLine, type ShownLine } from './camera-line';
import type { OnOpen } from './open-panel';
import { Cell, useReadoutStyles } from './readout-cell';
import { Stripes } from './stripes';

const NARROWEST = TARGET + space.m;
// The file cell must also hold its caption and a flag.
const LEAST_FILE = 210;

/** Shares a row out by the length of its values. `usual` is the ems that a cell keeps however short its value. */
function share(width: number, cells: [value: string, usual: number][]): number[] {
  const needs = cells.map(([value, usual]) => Math.max(emsOf(value), usual));
  const total = needs.reduce((sum, need) => sum + need, 0);
  const tight = needs.map((need) => (width * need) / total < NARROWEST);
  const spare = width - NARROWEST * tight.filter(Boolean).length;
  const rest = needs.reduce((sum, need, index) => sum + (tight[index] ? 0 : need), 0);
  return needs.map((need, index) => (tight[index] ? NARROWEST : Math.max((spare * need) / rest, TARGET)));
}

interface RowProps {
  width: number;
  height: number;
  onOpen: OnOpen;
}

function SetupRow({ scene, shot, takeNumber, width, height, onOpen }: RowProps & Position): ReactElement {
  const take = `T${takeNumber}`;
  const [sceneWidth = 0, shotWidth = 0, takeWidth = 0] = share(width, [
    [scene, 2.6],
    [shot, shot ? 1.4 : 0.1],
    [take, 1.9],
  ]);
  return (
    <View style={useReadoutStyles().row}>
      <Cell
        first
        caption="Scene"
        testID="slate-scene"
        face="mono"
        value={scene}
        width={sceneWidth}
        height={height}
        onPress={() => onOpen({ name: 'scene' })}
      />
      <Cell
        caption="Shot"
        testID="slate-shot"
        face="mono"
        value={shot}
        width={shotWidth}
        height={height}
        onPress={() => onOpen({ name: 'shot' })}
      />
      <Cell
        caption="Take"
        testID="slate-take"
        face="dots"
        value={take}
        width={takeWidth}
        height={height}
        onPress={() => onOpen({ name: 'take' })}
      />
    </View>
  );
}

function OnlyCamera({ camera, label, flag, width, height, onOpen }: RowProps & ShownLine): ReactElement {
  const [wanted = 0] = share(width, [
    [camera, 0.6],
    [label, 4.8],
  ]);
  const cameraWidth = Math.min(wanted, Math.max(width - LEAST_FILE, NARROWEST));
  return (
    <View style={useReadoutStyles().row}>
      <Cell
        first
        caption="Cam"
        name="Camera"
        testID="slate-camera"
        face="mono"
        value={camera}
        width={cameraWidth}
        height={height}
        onPress={() => onOpen({ name: 'cameras' })}
      />
      <Cell
        caption="Next file"
        testID="slate-file"
        face="mono"
        value={label}
        flag={flag}
        width={width - cameraWidth}
        height={height}
        onPress={() => onOpen({ name: 'file', camera })}
      />
    </View>
  );
}

interface ReadoutProps extends Position, RowProps {
  dayId: string;
  lines: readonly ShownLine[];
}

export function Readout({
  dayId,
  scene,
  shot,
  takeNumber,
  lines,
  width,
  height,
  onOpen,
}: ReadoutProps): ReactElement {
  const [only] = lines.length === 1 ? lines : [];
  const longestName = Math.max(...lines.map(({ camera }) => emsOf(camera)));
  const switchWidth = Math.min(NARROWEST + Math.max(longestName - 0.6, 0) * space.l, width / 3);
  const row = { width, height, onOpen };
  return (
    <View style={useStyles().readout}>
      <Stripes width={width} />
      <SetupRow {...row} scene={scene} shot={shot} takeNumber={takeNumber} />
      {only ? (
        <OnlyCamera {...row} {...only} />
      ) : (
        lines.map((line) => (
          <CameraLine
            key={line.camera}
            {...line}
            dayId={dayId}
            switchWidth={switchWidth}
            width={width}
            onOpen={onOpen}
          />
        ))
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  readout: {
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: palette.readout,
    boxShadow: `0 1px 0 ${palette.keyShine}`,
  },
}));
