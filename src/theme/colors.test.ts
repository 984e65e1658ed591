import { dark, light } from './colors';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

// A browser's contrast check cannot judge text on a gradient or a held key, so every pair is checked here.
test.each([
  ['light', light],
  ['dark', dark],
])('every ink reaches 7:1 on its grounds in the %s theme', (_name, palette) => {
  const on = (inks, grounds) =>
    inks.flatMap((ink) => grounds.map((ground) => [palette[ink], palette[ground]]));
  const pairs = [
    ...on(['text', 'secondary', 'action', 'destructive', 'good', 'circle'], ['panel', 'card', 'pressed']),
    ...on(['text'], ['bodyTop', 'bodyBottom', 'plate', 'selection']),
    ...on(['readoutValue', 'readoutCaption'], ['readout', 'readoutPressed']),
    ...on(['onToast'], ['toast', 'toastPressed']),
    ...on(['onSelected'], ['selected']),
    ...Object.entries(palette.keys).flatMap(([tone, { top, bottom }]) =>
      [top, bottom].map((face) => [tone === 'plain' ? palette.text : palette.onSelected, face]),
    ),
  ];
  expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 7)).toEqual([]);
});
