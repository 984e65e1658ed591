import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RATINGS, type Rating } from '@/domain/records/schemas';
import { RATING_NAMES } from '@/domain/records/wording';
import { useIsLargeText } from '@/theme/layout';
import { radius, space } from '@/theme/metrics';
import { themed } from '@/theme/theme';

import { Icon, RATING_ICONS, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

export interface Option<T> {
  value: T;
  name: string;
  icon?: IconName;
}

export const RATING_OPTIONS: readonly Option<Rating>[] = RATINGS.map((value) => ({
  value,
  name: RATING_NAMES[value],
  icon: RATING_ICONS[value],
}));

interface ChoiceProps<T> {
  name: string;
  /** Goes after each option's name, where a screen has the same options twice. */
  suffix?: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** A few options side by side. The chosen one is filled, and ticked or underlined. */
export function Choice<T extends string>({
  name,
  suffix,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement {
  const styles = useStyles();
  const stacked = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={name} style={[styles.group, !stacked && styles.sideBySide]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? 'onSelected' : 'text';
        const icon = option.icon ?? (chosen ? 'check-bold' : undefined);
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-label={suffix ? `${option.name}, ${suffix}` : option.name}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, !stacked && styles.share, chosen && styles.chosen]}
            pressedStyle={chosen ? styles.chosenPressed : undefined}>
            {icon && <Icon name={icon} size="small" ink={ink} />}
            <Text kind="label" ink={ink} centred style={chosen && option.icon && styles.underlined}>
              {option.name}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themed((palette) => ({
  group: {
    borderRadius: radius.pill,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.divider,
  },
  sideBySide: { flexDirection: 'row' },
  share: { flexGrow: 1, flexShrink: 1 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: palette.selected },
  chosenPressed: { backgroundColor: palette.keys.action.top },
  underlined: { textDecorationLine: 'underline' },
}));
