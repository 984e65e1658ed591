import { readCardFile } from './camera-file-names';
import { formatLabel } from './file-label';

// Names as camera manuals and footage logs show them. The counter that each gives is model-labelled.
const NAMES = [
  ['A004C010_20100610_R1JL.mov', 'A004C', 3, 'A004C011'],
  ['A007C002_140720_R2E4', 'A007C', 3, 'A007C003'],
  ['A_0001C032_260930_174112_c1BY9.mxf', 'A_0001C', 3, 'A_0001C033'],
  ['DW0001C014_251020_123457_c1I7H-arricore.mxf', 'DW0001C', 3, 'DW0001C015'],
  ['A001_C001_12046M.RDC', 'A001_C', 3, 'A001_C002'],
  ['A118_C029_1102JR_001.R3D', 'A118_C', 3, 'A118_C030'],
  ['A014_A002_05102I_001.R3D', 'A014_A', 3, 'A014_A003'],
  ['B005C039_201101OZ.mxf', 'B005C', 3, 'B005C040'],
  ['B005C039_201101OZS03.MP4', 'B005C', 3, 'B005C040'],
  ['254_0110.MXF', '254_', 4, '254_0111'],
  ['254_0110M01.XML', '254_', 4, '254_0111'],
  ['C0001.MXF', 'C', 4, 'C0002'],
  ['C0412S03.MP4', 'C', 4, 'C0413'],
  ['C0001M01.XML', 'C', 4, 'C0002'],
  ['20240218_A_FX3_C0001.MP4', '20240218_A_FX3_C', 4, '20240218_A_FX3_C0002'],
  ['20240218_C0107M01.XML', '20240218_C', 4, '20240218_C0108'],
  ['A001_08151512_C001.braw', 'A001_C', 3, 'A001_C002'],
  ['B012_12312359_C044.mov', 'B012_C', 3, 'B012_C045'],
  ['BMC01_1_2012-08-08_1631_C0002.mov', 'BMC01_1_C', 4, 'BMC01_1_C0003'],
  ['A001C001_25081423_CANON.CRM', 'A001C', 3, 'A001C002'],
  ['A_0018C495A261031_17124149_CANON.MXF', 'A_0018C', 3, 'A_0018C496'],
  ['MVI_0001.MP4', 'MVI_', 4, 'MVI_0002'],
  ['P1001342.MOV', 'P100', 4, 'P1001343'],
  ['00000.MTS', '', 5, '00001'],
  ['DSCF0002.MOV', 'DSCF', 4, 'DSCF0003'],
  ['DSC_0001.JPG', 'DSC_', 4, 'DSC_0002'],
  ['GH030073.MP4', 'GH01', 4, 'GH010074'],
  ['GX020999.MP4', 'GX01', 4, 'GX011000'],
  ['GP026230.mov', 'GOPR', 4, 'GOPR6231'],
  ['GOPR6230.MP4', 'GOPR', 4, 'GOPR6231'],
  ['DJI_20260404181912_0042_D.MP4', 'DJI_', 4, 'DJI_0043'],
  ['DJI_0042_001.MP4', 'DJI_', 4, 'DJI_0043'],
  ['D001C0001_700101_F03008', 'D001C', 4, 'D001C0002'],
  ['IMG_1234.MOV', 'IMG_', 4, 'IMG_1235'],
  ['IMG_E1234.MOV', 'IMG_', 4, 'IMG_1235'],
];

describe.each(NAMES)('%s', (name, prefix, padding, label) => {
  test('gives its counter with or without a path, an extension or outer spaces', () => {
    const forms = [
      name,
      name.replace(/\.\w+$/, ''),
      `  ${name}\t`,
      `DCIM/100CANON/${name}`,
      `"E:\\A001_0101XY.RDM\\${name}"`,
      `${name}/`,
    ];
    for (const form of forms) {
      const { next } = readCardFile(form);
      expect([form, next.prefix, next.padding, formatLabel(next)]).toEqual([form, prefix, padding, label]);
    }
  });

  test('keeps small letters small', () => {
    expect(formatLabel(readCardFile(name.toLowerCase()).next)).toBe(label.toLowerCase());
  });
});

test.each([
  ['A001_08151512_C001.braw', true],
  ['BMC01_1_2012-08-08_1631_C0002.mov', true],
  ['DJI_20260404181912_0042_D.MP4', true],
  ['A004C010_20100610_R1JL.mov', true],
  ['A004C010.mov', false],
  ['A004C010M01.XML', false],
  ['20240218_A_FX3_C0001.MP4', false],
])('%s leaves a timestamp out: %s', (name, dropsTime) => {
  expect(readCardFile(name).dropsTime).toBe(dropsTime);
});

test.each([
  ['VID_20250224_093948078.mp4', /date and time/],
  ['VID_20250224_093948.mp4', /date and time/],
  ['20250224_093948.mp4', /date and time/],
  ['PXL_20250224_093948078.TS.mp4', /date and time/],
  ['2025-02-24 09.39.48.mov', /date and time/],
  ['20250224.mov', /no counter/],
  ['MEDIAPRO.XML', /no counter/],
  ['DCIM/100CANON/', /no counter/],
  [`${'x'.repeat(41)}001.mov`, /40 characters/],
  ['1'.repeat(100_000), /too long/],
])('refuses case %#', (name, reason) => {
  expect(readCardFile(name).refusal).toMatch(reason);
});

const nextAfter = (typed, current) => {
  const reading = readCardFile(typed, current);
  return reading.refusal ?? formatLabel(reading.next);
};

test.each([
  ['C0210T01.JPG', 'C0211'],
  ['C0210R01.BIM', 'C0211'],
  ['B005C039_201101OZT01.JPG', 'B005C040'],
  ['._B002_11030915_C007.braw', 'B002_C008'],
  ['._C0210.MP4', 'C0211'],
  ['C0210_Proxy.mov', 'C0211'],
  ['C0210.MP4.xmp', 'C0211'],
  ['C0210 copy 2.MP4', 'C0211'],
  ['C0210 - Copy (2).MP4', 'C0211'],
  ['IMG_0777 (3).MOV', 'IMG_0778'],
  ['IMG_0777 2.MOV', 'IMG_0778'],
  ['254_0110_02.MP4', '254_0111'],
  ['AB012302.MXF', 'AB0124'],
  ['0007QX01.MXF', '0008'],
  ['A003_014_20250304_000120.DNG', 'A003_015'],
  ['A004C010_20100610_R1JL.0086400.ari', 'A004C011'],
  ['VID_20250304_091500_10_012.insv', 'VID_013'],
  ['ZOOM0200_Tr34.WAV', 'ZOOM0201'],
  ['ZOOM0200_LR-0002.WAV', 'ZOOM0201'],
  ['250304_017_TrMic.WAV', '250304_018'],
  ['250304_017.WAV', '250304_018'],
  ['Kitchen 4-T009_TrL_R.WAV', 'Kitchen 4-T010'],
  ['TASCAM_0031S34.wav', 'TASCAM_0032'],
  ['250304_0031_1-2.wav', '250304_0032'],
  ['MixPre-044_3.WAV', 'MixPre-045'],
  ['14AT03_2.WAV', '14AT04'],
  ['S014T03.WAV', 'S014T04'],
  ['4CH007M.wav', '4CH008'],
  ['NINJAV_S001_S002_T040_ISO3.MOV', 'NINJAV_S001_S002_T041'],
  ['My Film 007.mov', 'My Film 008'],
  ['Day 2 C0007', 'Day 2 C0008'],
  ['Take 7', 'Take 8'],
  ['Café_007.xyz', 'Café_008'],
  ['    ├── MVI_0400.MOV', 'MVI_0401'],
  ['|   `-- C0400', 'C0401'],
  ['-rw-r--r--@ 1 dit staff 1204 Mar  4  2024 My Film 007.mov', 'My Film 008'],
  ['04.03.2025  19:25     1.910.011.177 Day 2 C0007.MP4', 'Day 2 C0008'],
  ['-a----   3/4/2025   9:25 AM   910011177 DSCF0400.MOV', 'DSCF0401'],
])('%s is followed by %s', (name, label) => {
  expect(nextAfter(name)).toBe(label);
});

test.each([
  ['GL020400.LRV', /GoPro proxy/],
  ['B002_11030915_S004.braw', /still/],
  ['IMG_0001.CR3\nIMG_0002.CR3', /only stills/],
  ['A001C001.mov\nB001C001.mov', /more than one camera/],
  ['one/C0001.MP4\none/C0002.MP4\ntwo/C0001.MP4', /more than one camera or card/],
])('refuses %j', (typed, reason) => {
  expect(nextAfter(typed)).toMatch(reason);
});

test.each([
  ['in any order', 'C0009.MP4\nC0011.MP4\nC0011M01.XML\nC0010.MP4\nMEDIAPRO.XML', 'C0012'],
  ['on one line', 'GX010007.MP4 GX020007.MP4 GL010008.LRV GX010008.MP4 GX030007.MP4', 'GX010009'],
  ['over two reels', 'A002C001.mxf\nA001C040.mxf\nA002C002.mxf', 'A002C003'],
  ['past C999', 'A_0001D001.mxf\nA_0001C999.mxf', 'A_0001D002'],
  ['past 9999', 'DSC_0001.MOV\nDSC_0002.MOV\nDSC_9998.MOV\nDSC_9999.MOV', 'DSC_0003'],
  ['with a later still on the same counter', 'MVI_0007.MP4\nIMG_0008.CR3', 'MVI_0009'],
  ['with stills on their own counter', 'C0007.MP4\nDSC00450.ARW', 'C0008'],
])('a list %s gives the file after its newest', (_, list, label) => {
  expect(nextAfter(list)).toBe(label);
});

test('takes this camera’s clips from a list of several', () => {
  const current = { prefix: 'B001C', number: 1, padding: 3 };
  expect(nextAfter('A004C009.mov\nB002C003.mov\nC001C001.mov', current)).toBe('B002C004');
});
