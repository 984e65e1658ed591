import { Doto_900Black } from '@expo-google-fonts/doto/900Black';
import { IBMPlexMono_700Bold } from '@expo-google-fonts/ibm-plex-mono/700Bold';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Platform } from 'react-native';

export const FONT_FILES = { Doto_900Black, IBMPlexMono_700Bold, Nunito_600SemiBold, Nunito_800ExtraBold };

// A phone falls back on its own fonts for other scripts; a browser must be told to.
function family(name: keyof typeof FONT_FILES): string {
  return Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;
}

export const fonts = {
  dots: family('Doto_900Black'),
  mono: family('IBMPlexMono_700Bold'),
  regular: family('Nunito_600SemiBold'),
  bold: family('Nunito_800ExtraBold'),
};
