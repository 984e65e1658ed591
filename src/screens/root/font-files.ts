import { ICON_FONT } from '@/components/icon';
import { FONT_FILES } from '@/theme/fonts';

export const ALL_FONTS = { ...FONT_FILES, ...ICON_FONT };
