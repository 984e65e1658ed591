// A browser makes room for its keyboard by itself, so the library would only load Reanimated and do nothing.
import type { ReactNode } from 'react';

export { ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native';

export function KeyboardProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
