import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { Rating } from '@/domain/records/schemas';
import type { Ink } from '@/theme/colors';
import { usePalette } from '@/theme/theme';
import { iconSizes } from '@/theme/type';

import type { ICON_NAMES } from './icon-names';

export const ICON_FONT = MaterialCommunityIcons.font;

export type IconName = (typeof ICON_NAMES)[number];

export const RATING_ICONS: Record<Rating, IconName> = {
  good: 'check-bold',
  bad: 'close-thick',
  circle: 'circle-double',
};

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  ink?: Ink;
}

/** Always beside words or inside a named control, so screen readers skip it. */
export function Icon({ name, size = 'medium', ink = 'text' }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={iconSizes[size]} color={usePalette()[ink]} />;
}
