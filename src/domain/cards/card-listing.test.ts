import { cardFiles, clipFiles, LIST_FORMS, MAKERS, nameOf } from '@testing/cards';

import { readFolder, readListing } from './card-listing';
import { formatLabel } from './file-label';

const labels = (listing) =>
  listing.refusal ?? listing.runs.map(({ clips }) => clips.map(({ count }) => formatLabel(count)));
const clock = ({ time }) => time && new Date(time * 1000).toISOString().slice(11, 19);

describe.each(Object.entries(MAKERS))('a %s card', (_, maker) => {
  const numbers = [7, 8, 10];
  const paths = cardFiles(maker, 3, numbers);
  const clips = numbers.map((number) => ({
    count: { ...maker.count(3), number },
    fullName: nameOf(clipFiles(maker, 3, number)[0]),
  }));

  test.each(Object.entries(LIST_FORMS))('gives its clips from %s', (_, write) => {
    expect(readListing(write(paths))).toMatchObject({ runs: [{ clips, stills: [] }], uncounted: [] });
  });

  test('gives its clips as a folder', () => {
    const files = paths.map((path) => ({ path: `CARD/${path}`, modifiedAt: undefined }));
    expect(readFolder(files)).toMatchObject({ runs: [{ clips }], uncounted: [] });
  });
});

test.each([
  ['under a reel heading', 'A001\nA001C001_250304_R1AB\nA001C002_250304_R1AB', [['A001C001', 'A001C002']]],
  ['among other columns', 'Clip;Codec;Look\nC0001;H264;LUT001\nC0002;H264;LUT001', [['C0001', 'C0002']]],
  ['beside checksums', 'A001C001\nab123c456def7890\nA001C002', [['A001C001', 'A001C002']]],
  ['on one line', 'MVI_0001 MVI_0002', [['MVI_0001', 'MVI_0002']]],
  ['with sizes', 'C0001 2.1 GB\nC0002 900 MB', [['C0001', 'C0002']]],
  ['with spaces', 'My Film 001\nMy Film 002', [['My Film 001', 'My Film 002']]],
  ['beside a look', 'A001C001_250304_R1AB\tNight.cube', [['A001C001']]],
  ['alone', 'C0001', [['C0001']]],
])('reads names with no extension %s', (_, text, expected) => {
  expect(labels(readListing(text))).toEqual(expected);
});

test.each([
  ['a sequence of frames', 'A001C001_250304_R1AB.0001.ari\nA001C001_250304_R1AB.0002.ari', [['A001C001']]],
  ['CinemaDNG', 'A001_03040915_C002_000001.dng\nA001_03040915_C002.wav\nDJI_0004.DNG', [['A001_C002']]],
  ['AVCHD', 'STREAM/00003.MTS\nCLIPINF/00003.CPI\nPLAYLIST/00000.MPL\nINDEX.BDM', [['00003']]],
  ['P2', 'VIDEO/0001AB.MXF\nAUDIO/0001AB00.MXF\nAUDIO/0001AB01.MXF\nICON/0001AB.BMP', [['0001']]],
  ['a Live Photo', 'IMG_0001.HEIC\nIMG_0001.MOV\nIMG_0002.MOV', [['IMG_0002']]],
  ['the bin', 'C0001.MP4\n.Trashes/501/C0002.MP4\n._C0003.MP4', [['C0001']]],
  ['a sidecar whose clip is gone', 'C0001.MP4\nC0002M01.XML\nC0002S03.MP4', [['C0001']]],
])('sorts out %s', (_, text, expected) => {
  expect(labels(readListing(text))).toEqual(expected);
});

test.each([
  ['folders', 'One/CLIP/C0001.MP4\nTwo/CLIP/C0001.MP4\nTwo/CLIP/C0002.MP4'],
  ['headings', 'Card 1\nC0001.MP4\n\nCard 2\nC0001.MP4\nC0002.MP4'],
  ['branches', '├── One\n│   └── C0001.MP4\n└── Two\n    ├── C0001.MP4\n    └── C0002.MP4'],
])('keeps two cards with the same names apart by their %s', (_, text) => {
  expect(labels(readListing(text))).toEqual([['C0001'], ['C0001', 'C0002']]);
});

test.each([
  ['A_0001C001_250304_184122_h1ABC.mxf', '18:41:22'],
  ['A_0001C001A250304_091500XY_CANON.MXF', '09:15:00'],
  ['A001_03041512_C001.braw', '15:12:00'],
  ['DJI_20250304181912_0042_D.MP4', '18:19:12'],
  ['-rw-r--r-- 1 a b 12 2025-03-04 20:08:31.000000000 +0100 C0001.MP4', '20:08:31'],
  ['03/04/2025  12:05 AM   1,024 C0001.MP4', '00:05:00'],
  ['A001C001_250304_R1AB.mxf', undefined],
  ['C0001.MP4,copied 2025-03-04 23:00', undefined],
])('the time of %s is %s', (line, time) => {
  expect(clock(readListing(line).runs[0].clips[0])).toBe(time);
});

test.each([
  ['[10:31, 04/03/2025] Sam: C0001.MP4', 'C0001.MP4'],
  ['2025-03-04 18:30:01 INFO Copied file C0001.MP4 to /Volumes/RAID/C0001.MP4', 'C0001.MP4'],
  ['Card A001 - C0001.MP4', 'C0001.MP4'],
  ['"Scene 1, take 001.mov",12', 'Scene 1, take 001.mov'],
  ['/Volumes/CARD/My\\ Film\\ 002.mov', 'My Film 002.mov'],
  ['file:///Volumes/CARD/My%20Film%20001.mov', 'My Film 001.mov'],
  ['A001C001_250304AB_CANON_P.MXF A001C001_250304AB_CANON_01.MXF', 'A001C001_250304AB_CANON_01.MXF'],
  ['A001C001_250304AB.mp4 A001C001_250304AB.mxf', 'A001C001_250304AB.mxf'],
])('the full name in %s is %s', (line, fullName) => {
  expect(readListing(line).runs).toMatchObject([{ clips: [{ fullName }] }]);
});

test('a folder gives each clip the time of its file', () => {
  const modifiedAt = new Date(2025, 2, 4, 14, 5, 9).getTime();
  expect(clock(readFolder([{ path: 'CARD/C0001.MP4', modifiedAt }]).runs[0].clips[0])).toBe('14:05:09');
});

test('names the footage that it cannot count, and the numbers that stills took', () => {
  expect(readListing('MVI_0001.MP4\nIMG_0002.JPG\nIMG_0002.CR3\nInterview.mov')).toMatchObject({
    runs: [{ stills: [2] }],
    uncounted: ['Interview.mov'],
  });
});

test.each([
  ['IMG_0001.JPG\nIMG_0001.CR3', /only stills/],
  ['C0001M01.XML\nGL010001.LRV', /only proxies, sidecars/],
  ['VID_20250304_091500.mp4', /VID_20250304_091500.mp4 have none/],
  ['Card is on its way, 128 GB', /nothing here reads as a file name/],
  ['C0001.MP4\n'.repeat(20_001), /over 20,000 lines/],
  ['é'.repeat(1024 * 1024 + 1), /over 2 MB/],
])('says why list %# has no clips', (text, reason) => {
  expect(readListing(text).refusal).toMatch(reason);
});

test('reads a list at the limit', () => {
  const text = Array.from({ length: 20_000 }, (_, index) => `Clip${100_000 + index}.mov\n`).join('');
  expect(readListing(text).runs[0].clips).toHaveLength(20_000);
});
