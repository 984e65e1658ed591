export interface KeyColors {
  top: string;
  bottom: string;
  lip: string;
}

const INK = '#121211';

const shared = {
  readout: INK,
  readoutRule: '#3A2214',
  readoutValue: '#FF9A52',
  readoutCaption: '#C9C6BF',
  readoutPressed: '#241B14',
  stripe: '#F3F2EE',
  selected: '#FF8443',
  onSelected: INK,
  pressedRim: 'rgba(255, 132, 67, 0.35)',
  knob: '#FFFFFF',
  clear: 'transparent',
};

const colouredKeys = {
  good: { top: '#7FD68C', bottom: '#5DBB6C', lip: '#2C6E38' },
  circle: { top: '#FFD966', bottom: '#F5C542', lip: '#99730F' },
  action: { top: '#FF9A52', bottom: '#FF8443', lip: '#A8430B' },
} satisfies Record<string, KeyColors>;

// Only `text` reaches 7:1 on the slate's body and plain keys. The other inks go on panels and cards.
export const light = {
  ...shared,
  isDark: false,
  bodyTop: '#E6E4DE',
  bodyBottom: '#D5D2CA',
  plate: '#C9C6BE',
  keyShine: 'rgba(255, 255, 255, 0.7)',
  recess: 'rgba(0, 0, 0, 0.25)',
  panel: '#F7F6F2',
  card: '#FFFFFF',
  pressed: '#FFF4E5',
  selection: '#FFC9A3',
  divider: '#D9D6CF',
  track: '#8A877F',
  scrim: 'rgba(20, 18, 15, 0.45)',
  text: '#1C1B18',
  secondary: '#4F4D47',
  action: '#8F2C03',
  destructive: '#A31515',
  good: '#17602B',
  circle: '#5E4300',
  toast: '#1C1B18',
  toastPressed: '#3A3936',
  onToast: '#F3F2EE',
  keys: { ...colouredKeys, plain: { top: '#F7F6F2', bottom: '#E0DDD6', lip: '#8A877F' } },
};

export type Palette = typeof light;

export const dark: Palette = {
  ...shared,
  isDark: true,
  bodyTop: '#343330',
  bodyBottom: '#1D1C1A',
  plate: '#191917',
  keyShine: 'rgba(255, 255, 255, 0.18)',
  recess: 'rgba(0, 0, 0, 0.6)',
  panel: '#151514',
  card: '#232321',
  pressed: '#33210F',
  selection: '#6E3208',
  divider: '#35342F',
  track: '#7C7A73',
  scrim: 'rgba(0, 0, 0, 0.55)',
  text: '#F3F2EE',
  secondary: '#BDBAB2',
  action: '#FF9A52',
  destructive: '#FF9C94',
  good: '#7FD68C',
  circle: '#F5C542',
  toast: '#F3F2EE',
  toastPressed: '#D5D2CA',
  onToast: '#1C1B18',
  keys: { ...colouredKeys, plain: { top: '#4F4E4A', bottom: '#3A3936', lip: '#0E0E0D' } },
};

export const INKS = [
  'text',
  'secondary',
  'action',
  'destructive',
  'good',
  'circle',
  'onSelected',
  'onToast',
  'readoutValue',
  'readoutCaption',
] as const;

export type Ink = (typeof INKS)[number];
