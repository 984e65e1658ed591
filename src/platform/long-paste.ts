import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

/** A phone's field takes the paste itself. */
export function useLongPaste(_field: RefObject<TextInput | null>, _take: (text: string) => boolean): void {}
