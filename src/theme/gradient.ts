import { Platform, type ViewStyle } from 'react-native';

export function verticalGradient(top: string, bottom: string): ViewStyle {
  const image = Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage';
  return { backgroundColor: bottom, [image]: `linear-gradient(180deg, ${top}, ${bottom})` };
}
