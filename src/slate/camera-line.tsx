import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { stepFiles, switchCamera } from '@/commands/cameras';
import { act } from '@/components/actions';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { space, TARGET } from '@/theme/metrics';
import { iconSizes } from '@/theme/type';

import type { OnOpen } from './open-panel';
import { Flag, useReadoutStyles } from './readout-cell';
import { ReadoutValue } from './readout-value';

const VALUE_HEIGHT = 32;
const SWITCH_MARGINS = space.m + iconSizes.small + 2 * space.xs;

export interface ShownLine {
  camera: string;
  rolling: boolean;
  label: string;
  /** One word of warning. */
  flag?: string;
}

interface CameraLineProps extends ShownLine {
  dayId: string;
  switchWidth: number;
  width: number;
  onOpen: OnOpen;
}

/** One of several cameras: its switch, its next file, and its own + File. */
export function CameraLine({
  dayId,
  camera,
  rolling,
  label,
  flag,
  switchWidth,
  width,
  onOpen,
}: CameraLineProps): ReactElement {
  const readout = useReadoutStyles();
  const ink = rolling ? 'readoutValue' : 'readoutCaption';
  const fileWidth = width - switchWidth - TARGET;
  return (
    <View style={readout.row}>
      <Tappable
        role="switch"
        aria-label={`Camera ${camera}`}
        aria-checked={rolling}
        onPress={() => void act(dayId, switchCamera(camera))}
        style={[styles.switch, { width: switchWidth }]}
        pressedStyle={readout.pressed}>
        <Icon name={rolling ? 'record-circle' : 'circle-off-outline'} size="small" ink={ink} />
        <ReadoutValue
          testID="slate-camera"
          text={camera}
          face="mono"
          ink={ink}
          width={switchWidth - SWITCH_MARGINS}
          height={camera.length > 2 ? TARGET - space.s : VALUE_HEIGHT}
        />
      </Tappable>
      <Tappable
        aria-label={['Next file', label, `camera ${camera}`, rolling ? flag : 'Off']
          .filter(Boolean)
          .join(', ')}
        onPress={() => onOpen({ name: 'file', camera })}
        style={[styles.file, readout.ruled, { width: fileWidth }]}
        pressedStyle={readout.pressed}>
        <ReadoutValue
          testID="slate-file"
          text={label}
          face="mono"
          ink={ink}
          width={fileWidth - space.m - space.s}
          height={VALUE_HEIGHT}
        />
        {rolling ? (
          flag && <Flag text={flag} />
        ) : (
          <Text kind="keySmall" ink="readoutCaption">
            Off
          </Text>
        )}
      </Tappable>
      <Tappable
        aria-label={`Skip file on ${camera}`}
        onPress={() => void act(dayId, stepFiles(1, camera))}
        style={[styles.skip, readout.ruled]}
        pressedStyle={readout.pressed}>
        <Icon name="plus-thick" size="small" ink="readoutCaption" />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  switch: { height: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.m },
  file: { height: TARGET, justifyContent: 'center', paddingLeft: space.m },
  skip: { width: TARGET, alignItems: 'center', justifyContent: 'center' },
});
