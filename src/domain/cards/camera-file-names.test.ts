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
