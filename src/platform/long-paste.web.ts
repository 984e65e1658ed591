import { useEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

/** Chromium takes seconds to put 20,000 lines in a field. A paste that `take` accepts never gets there. */
export function useLongPaste(field: RefObject<TextInput | null>, take: (text: string) => boolean): void {
  useEffect(() => {
    const element = field.current as unknown as HTMLElement | null;
    const onPaste = (event: ClipboardEvent): void => {
      if (take(event.clipboardData?.getData('text/plain') ?? '')) event.preventDefault();
    };
    element?.addEventListener('paste', onPaste);
    return () => element?.removeEventListener('paste', onPaste);
  }, [field, take]);
}
