// The icon set has 7,000 glyphs in 1.5 MB. The Metro config gives a build this copy, with only those in use.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import subsetFont from 'subset-font';

import { ICON_NAMES } from '../src/components/icon-names';

const WHOLE_FONT =
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';

export const TRIMMED_ICONS = join(__dirname, '../assets/trimmed');

export async function trimIcons(): Promise<void> {
  const used = Object.fromEntries(ICON_NAMES.map((name) => [name, glyphs[name]]));
  const font = await subsetFont(
    await readFile(require.resolve(WHOLE_FONT)),
    String.fromCodePoint(...Object.values(used)),
  );
  await mkdir(TRIMMED_ICONS, { recursive: true });
  await writeFile(join(TRIMMED_ICONS, 'MaterialCommunityIcons.ttf'), font);
  await writeFile(join(TRIMMED_ICONS, 'MaterialCommunityIcons.json'), JSON.stringify(used));
}
