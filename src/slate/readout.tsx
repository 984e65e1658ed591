import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import type { Position } from '@/domain/slate/slate';
import { emsOf, type ReadoutFace } from '@/theme/fit-readout';
import { radius, space, TARGET } from '@/theme/metrics';
import { themed, usePalette } from '@/theme/theme';

import type { PanelName } from './panels/slate-panel';
import { ReadoutValue } from './readout-value';

const STRIPES = 12;
const CAPTION = 22;
const NARROWEST = TARGET + space.m;

interface CellProps {
  caption: string;
  value: string;
  /** One word of warning, beside the caption. */
  flag?: string;
  face: ReadoutFace;
  width: number;
  height: number;
  first?: boolean;
  opens: 'scene' | 'shot' | 'take' | 'camera' | 'file';
  onOpen: (panel: PanelName) => void;
}

function Cell({
  caption,
  value,
  flag,
  face,
  width,
  height,
  first = false,
  opens,
  onOpen,
}: CellProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={[caption === 'Cam' ? 'Camera' : caption, value || 'none', flag].filter(Boolean).join(', ')}
      onPress={() => onOpen(opens)}
      style={[styles.cell, !first && styles.ruled, { width, height }]}
      pressedStyle={styles.pressed}>
      <View style={styles.caption}>
        <Text kind="engraved" ink="readoutCaption">
          {caption}
        </Text>
        {flag ? (
          <View style={styles.flag}>
            <Icon name="alert" size="small" ink="readoutValue" />
            <Text kind="keySmall" ink="readoutValue">
              {flag}
            </Text>
          </View>
        ) : null}
      </View>
      <View style={styles.value}>
        <ReadoutValue
          testID={`slate-${opens}`}
          text={value || '–'}
          face={face}
          width={width - space.m - space.s}
          height={height - CAPTION - space.xs}
        />
      </View>
    </Tappable>
  );
}

function Stripes({ width }: { width: number }): ReactElement {
  const bars = Array.from(
    { length: Math.ceil(width / 48) + 1 },
    (_, index) => `M${index * 48 + 8} 0h24l-8 ${STRIPES}h-24z`,
  );
  return (
    <Svg aria-hidden width={width} height={STRIPES}>
      <Path d={bars.join('')} fill={usePalette().stripe} />
    </Svg>
  );
}

/** Shares a row out by the length of its values. `usual` is the ems that a cell keeps however short its value. */
function share(width: number, cells: [value: string, usual: number][]): number[] {
  const needs = cells.map(([value, usual]) => Math.max(emsOf(value), usual));
  const total = needs.reduce((sum, need) => sum + need, 0);
  const tight = needs.map((need) => (width * need) / total < NARROWEST);
  const spare = width - NARROWEST * tight.filter(Boolean).length;
  const rest = needs.reduce((sum, need, index) => sum + (tight[index] ? 0 : need), 0);
  return needs.map((need, index) => (tight[index] ? NARROWEST : Math.max((spare * need) / rest, TARGET)));
}

interface ReadoutProps extends Position {
  label: string;
  flag?: string;
  width: number;
  rowHeight: number;
  onOpen: (panel: PanelName) => void;
}

export function Readout({
  currentScene,
  currentShot,
  nextTakeNumber,
  camera,
  label,
  flag,
  width,
  rowHeight,
  onOpen,
}: ReadoutProps): ReactElement {
  const styles = useStyles();
  const take = `T${nextTakeNumber}`;
  const [sceneWidth = 0, shotWidth = 0, takeWidth = 0] = share(width, [
    [currentScene, 2.3],
    [currentShot, 1.6],
    [take, 1.9],
  ]);
  // The file cell must also hold its caption and a flag.
  const cameraWidth = Math.min(
    share(width, [
      [camera, 0.6],
      [label, 4.8],
    ])[0] ?? 0,
    Math.max(width - 210, NARROWEST),
  );
  const cell = { height: rowHeight, onOpen };
  return (
    <View style={styles.readout}>
      <Stripes width={width} />
      <View style={styles.row}>
        <Cell
          {...cell}
          first
          caption="Scene"
          opens="scene"
          face="dots"
          value={currentScene}
          width={sceneWidth}
        />
        <Cell {...cell} caption="Shot" opens="shot" face="dots" value={currentShot} width={shotWidth} />
        <Cell {...cell} caption="Take" opens="take" face="dots" value={take} width={takeWidth} />
      </View>
      <View style={styles.row}>
        <Cell {...cell} first caption="Cam" opens="camera" face="mono" value={camera} width={cameraWidth} />
        <Cell
          {...cell}
          caption="Next file"
          opens="file"
          face="mono"
          value={label}
          flag={flag}
          width={width - cameraWidth}
        />
      </View>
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
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: palette.readoutRule },
  cell: { paddingLeft: space.m, paddingRight: space.xs, paddingTop: space.xs },
  ruled: { borderLeftWidth: 1, borderColor: palette.readoutRule },
  pressed: { backgroundColor: palette.readoutPressed },
  caption: {
    height: CAPTION - space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  flag: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.s },
  value: { flex: 1, justifyContent: 'center' },
}));
