import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/badge';
import { FlatButton } from '@/components/row';
import { Tappable } from '@/components/tappable';
import type { Offer, Warning } from '@/domain/slate/advice';
import { setPosition } from '@/domain/slate/slate';
import { announce } from '@/platform/announce';
import { space } from '@/theme/metrics';
import { themed } from '@/theme/theme';

import { act } from './actions';
import type { PanelName } from './panels/slate-panel';

function accept({ takeNumber }: Offer): void {
  act((slate, now) => setPosition(slate, { nextTakeNumber: takeNumber }, now));
  announce(`Take ${takeNumber}`);
}

interface NoticesProps {
  offers: readonly Offer[];
  warnings: readonly Warning[];
  onOpen: (panel: PanelName) => void;
}

/** Offers and warnings about the next take. They sit under the keys, so the keys never move. */
export function Notices({ offers, warnings, onOpen }: NoticesProps): ReactElement | null {
  const styles = useStyles();
  if (offers.length + warnings.length === 0) return null;
  return (
    <View style={styles.notices}>
      <View style={styles.offers}>
        {offers.map((offer) => (
          <FlatButton
            key={offer.text}
            name={offer.text}
            icon="arrow-right-bold"
            onPress={() => accept(offer)}
          />
        ))}
      </View>
      {warnings.map(({ flag, text }) => (
        <Tappable key={flag} aria-label={text} onPress={() => onOpen('file')} style={styles.warning}>
          <Notice text={text} />
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  notices: { borderBottomWidth: 1, borderColor: palette.divider, backgroundColor: palette.card },
  offers: { flexDirection: 'row', flexWrap: 'wrap' },
  warning: { justifyContent: 'center', paddingHorizontal: space.l, paddingVertical: space.s },
}));
