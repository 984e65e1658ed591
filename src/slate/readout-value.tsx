import type { ReactElement } from 'react';
import { Platform, type TextStyle } from 'react-native';

import { Text } from '@/components/text';
import type { Ink } from '@/theme/colors';
import { fitReadout, type ReadoutFace } from '@/theme/fit-readout';

interface ReadoutValueProps {
  text: string;
  face: ReadoutFace;
  width: number;
  height: number;
  ink?: Ink;
  testID: string;
}

// The fit breaks a line anywhere. A browser can be told to; a phone would break at spaces, so it is given the lines.
const BREAKS_ANYWHERE = Platform.OS === 'web' && ({ lineBreak: 'anywhere' } as TextStyle);

/** Shrinks or wraps to fit its box, and is never cut off. */
export function ReadoutValue({
  text,
  face,
  width,
  height,
  ink = 'readoutValue',
  testID,
}: ReadoutValueProps): ReactElement {
  const { style, lines } = fitReadout(text, face, width, height);
  return (
    <Text testID={testID} ink={ink} allowFontScaling={false} style={[style, BREAKS_ANYWHERE]}>
      {BREAKS_ANYWHERE ? text : lines.join('\n')}
    </Text>
  );
}
