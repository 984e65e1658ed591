// Cards as cameras write them, and the forms in which a list of their files reaches the logger.
const pad = (number, digits) => String(number).padStart(digits, '0');
const hhmm = (number) => `${pad(9 + Math.floor((number % 600) / 60), 2)}${pad(number % 60, 2)}`;

/** `files` gives one clip's files, the main one first. `reel` is the card's number. */
export const MAKERS = {
  sony: {
    count: () => ({ prefix: 'C', padding: 4 }),
    extras: ['PRIVATE/M4ROOT/MEDIAPRO.XML', 'PRIVATE/M4ROOT/STATUS.BIN', 'DCIM/100MSDCF/DSC00900.ARW'],
    files: (label) => [
      `PRIVATE/M4ROOT/CLIP/${label}.MP4`,
      `PRIVATE/M4ROOT/CLIP/${label}M01.XML`,
      `PRIVATE/M4ROOT/SUB/${label}S03.MP4`,
      `PRIVATE/M4ROOT/THMBNL/${label}T01.JPG`,
    ],
  },
  arri: {
    count: (reel) => ({ prefix: `A_${pad(reel, 4)}C`, padding: 3 }),
    extras: ['A_0001_1XYZ_AVID.ale'],
    files: (label, number) => [`${label}_250304_${hhmm(number)}07_p1XYZ.mxf`],
  },
  red: {
    count: (reel) => ({ prefix: `B${pad(reel, 3)}_C`, padding: 3 }),
    extras: ['digital_magazine.bin'],
    files: (label) =>
      ['_001.R3D', '_002.R3D', '.RMD', '_001.mov'].map(
        (ending) => `${label.slice(0, 4)}_0304KP.RDM/${label}_0304QF.RDC/${label}_0304QF${ending}`,
      ),
  },
  blackmagic: {
    count: (reel) => ({ prefix: `D${pad(reel, 3)}_C`, padding: 3 }),
    extras: ['Stills/D001_03040900_S001.braw'],
    files(label, number) {
      const stem = label.replace('_', `_0304${hhmm(number)}_`);
      return [`${stem}.braw`, `._${stem}.braw`, `${stem}.sidecar`, `Proxy/${stem}.mp4`];
    },
  },
  gopro: {
    count: () => ({ prefix: 'GX01', padding: 4 }),
    extras: ['MISC/version.txt'],
    files: (label, number) =>
      [`${label}.MP4`, `${label}.THM`, `GX02${pad(number, 4)}.MP4`, `GL01${pad(number, 4)}.LRV`].map(
        (name) => `DCIM/100GOPRO/${name}`,
      ),
  },
  zoom: {
    count: () => ({ prefix: 'ZOOM', padding: 4 }),
    extras: [],
    files: (label) =>
      ['_LR.WAV', '_Tr1.WAV', '_Tr34.WAV', '.hprj'].map((end) => `FOLDER01/${label}/${label}${end}`),
  },
  titled: {
    count: () => ({ prefix: 'Night Swim ', padding: 3 }),
    extras: [],
    files: (label) => [`${label}.mov`, `${label} (1).mov`],
  },
};

export const nameOf = (path) => path.split('/').at(-1);
const folderOf = (path) => path.split('/').slice(0, -1).join('/');

export function clipFiles(maker, reel, number) {
  const { prefix, padding } = maker.count(reel);
  return maker.files(prefix + pad(number, padding), number);
}

export function cardFiles(maker, reel, numbers) {
  return [...maker.extras, ...numbers.flatMap((number) => clipFiles(maker, reel, number))];
}

function byFolder(paths, heading, line) {
  return [...new Set(paths.map(folderOf))].flatMap((folder) => [
    ...heading(folder),
    ...paths.filter((path) => folderOf(path) === folder).map((path) => line(nameOf(path))),
    '',
  ]);
}

function branches(paths, marks, indent = '') {
  const tops = [...new Set(paths.map((path) => path.split('/')[0]))];
  return tops.flatMap((top, index) => {
    const [branch, stem] = index === tops.length - 1 ? [marks[1], '    '] : [marks[0], marks[2]];
    const inside = paths
      .filter((path) => path.startsWith(`${top}/`))
      .map((path) => path.slice(top.length + 1));
    return [indent + branch + top, ...branches(inside, marks, indent + stem)];
  });
}

const HASH = 'ab123c456def7890';

export const LIST_FORMS = {
  names: (paths) => paths.map(nameOf).join('\n'),
  'names, newest first, with old Mac line ends': (paths) => paths.map(nameOf).reverse().join('\r'),
  'one line with commas': (paths) => paths.map(nameOf).join(', '),
  'a numbered message': (paths) =>
    ['Here is the card:', ...paths.map((path, index) => `${index + 1}. ${nameOf(path)} (2.1 GB)`)].join('\n'),
  paths: (paths) => paths.map((path) => `/Volumes/Shuttle 1/${path}`).join('\n'),
  'quoted Windows paths': (paths) =>
    `\ufeff${paths.map((path) => `"E:\\${path.replaceAll('/', '\\')}"`).join('\r\n')}`,
  'ls -lR': (paths) =>
    byFolder(
      paths,
      (folder) => [`./${folder}:`, 'total 104857'],
      (name) => `-rwxr-xr-x@ 1 dit  staff  2104857600 Mar  4 14:05 ${name}`,
    ).join('\n'),
  'dir /s': (paths) =>
    [
      ' Volume in drive E is A001',
      ' Volume Serial Number is 1A2B-0042',
      ...byFolder(
        paths,
        (folder) => [
          ` Directory of E:\\${folder.replaceAll('/', '\\')}`,
          '03/04/2025  02:05 PM    <DIR>          .',
        ],
        (name) => `03/04/2025  02:05 PM     2,104,857,600 ${name}`,
      ),
      '              12 File(s) 25,258,291,200 bytes',
    ].join('\r\n'),
  tree: (paths) =>
    ['.', ...branches(paths, ['├── ', '└── ', '│\u00a0\u00a0 ']), '', '4 directories, 120 files'].join('\n'),
  'tree in ASCII': (paths) => ['E:.', ...branches(paths, ['+---', '\\---', '|   '])].join('\r\n'),
  'an offload report': (paths) =>
    [
      'Offload report,Night Swim,2025-03-04 18:30',
      'File,Source,Destination,Size,xxHash64,Codec,Status',
      ...paths.map(
        (path) =>
          `${nameOf(path)},"/Volumes/CARD/${path}","/Volumes/RAID/Day 1/${path}","2,104 MB",${HASH},H264,Verified`,
      ),
    ].join('\n'),
  'spreadsheet rows': (paths) =>
    ['#\tReel\tName\tSize', ...paths.map((path, index) => `${index}\tA001\t${nameOf(path)}\t2,1 GB`)].join(
      '\n',
    ),
  checksums: (paths) => paths.map((path) => `${HASH}${HASH} *${path}`).join('\n'),
  'a media hash list': (paths) =>
    paths
      .map((path) => `<hash>\n  <path size="2104">${path}</path>\n  <xxh64>${HASH}</xxh64>\n</hash>`)
      .join('\n'),
};
