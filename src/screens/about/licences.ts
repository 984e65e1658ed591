export interface Licence {
  licence: string;
  works: readonly string[];
}

export const FONT_LICENCES: readonly Licence[] = [
  {
    licence: 'SIL Open Font License 1.1',
    works: [
      'Doto © The Doto Project Authors',
      'IBM Plex Mono © IBM Corp.',
      'Nunito © The Nunito Project Authors',
    ],
  },
  { licence: 'Apache License 2.0', works: ['Material Design Icons © Pictogrammers'] },
];

export const LIBRARY_LICENCES: readonly Licence[] = [
  {
    licence: 'MIT License',
    works: [
      'React',
      'React Native',
      'React Native for Web',
      'Expo',
      'Expo Router',
      'Expo Vector Icons',
      'FlashList',
      'Reanimated',
      'Worklets',
      'Gesture Handler',
      'Screens',
      'Safe Area Context',
      'Keyboard Controller',
      'React Native SVG',
      'DateTimePicker',
      'Draggable FlatList',
      'React Hook Form',
      'Zod',
      'Zustand',
      'date-fns',
      'wa-sqlite',
    ],
  },
  { licence: 'Public domain', works: ['SQLite'] },
];
