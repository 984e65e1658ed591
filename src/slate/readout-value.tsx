import type { ReactElement } from 'react';
import { Platform, type TextStyle } from 'react-native';

import { Text } from '@/components/text';
import { fitReadout, type ReadoutFace } from '@/theme/fit-readout';

interface ReadoutValueProps {
  text: string;
  face: ReadoutFace;
  width: number;
  height: number;
  testID: string;
}

// The fit assumes that a line can break anywhere. A phone breaks at spaces, and shrinks further instead.
const BREAK_ANYWHERE = Platform.OS === 'web' ? ({ lineBreak: 'anywhere' } as TextStyle) : undefined;

/** Shrinks or wraps to fit its box, and is never cut off. */
export function ReadoutValue({ text, face, width, height, testID }: ReadoutValueProps): ReactElement {
  const { style, lines } = fitReadout(text, face, width, height);
  const shrinking = Platform.OS !== 'web' && { adjustsFontSizeToFit: true, numberOfLines: lines };
  return (
    <Text
      testID={testID}
      ink="readoutValue"
      allowFontScaling={false}
      {...shrinking}
      style={[style, BREAK_ANYWHERE]}>
      {text}
    </Text>
  );
}
