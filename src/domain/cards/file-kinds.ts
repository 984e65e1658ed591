/**
 * What a file is, going by its extension. A `frame` is one picture of a clip that is stored as a
 * sequence, a `bundle` is a folder that holds one clip, and a `companion` only goes with a clip.
 */
export type FileKind = 'raw' | 'video' | 'audio' | 'frame' | 'bundle' | 'still' | 'companion';

const EXTENSIONS: Record<FileKind, string> = {
  raw: 'r3d braw crm nev zraw cine mcraw mlv',
  video: 'mp4 mov mxf mts m2ts m2t avi m4v mkv mpg mpeg mod tod dv 3gp webm insv 360 osv',
  audio: 'wav bwf rf64 w64 mp3 flac aif aiff m4a aac',
  frame: 'ari arx dng dpx exr krw',
  bundle: 'rdc take',
  still: 'jpg jpeg heic heif hif png tif tiff cr2 cr3 nef nrw arw raf rw2 orf pef srw x3f 3fr gpr insp mpo',
  companion:
    'xml xmp thm lrv lrf srt scr bim smi ppn klv cif sif cpf mif cpi mpl bdm moi rmd rsx rtn rdm sidecar ' +
    'aae hprj zdt dat bin bmp ale mhl md5 cube aml cdl ctg ind inp int bnp idx gis pek cfa ' +
    'txt csv pdf log json html db ini sav',
};

const KINDS = new Map(
  Object.entries(EXTENSIONS).flatMap(([kind, list]) =>
    list.split(' ').map((extension) => [extension, kind as FileKind] as const),
  ),
);

export function kindOfExtension(extension: string): FileKind | undefined {
  return KINDS.get(extension.toLowerCase());
}

export interface NameParts {
  stem: string;
  /** In small letters; empty where the name has none. */
  extension: string;
  kind: FileKind | undefined;
}

export function splitName(name: string): NameParts {
  const [ending = '', extension = ''] =
    /(?:\.[a-z][a-z\d]{1,6})?\.([a-z][a-z\d]{1,6}|360|3gp|3fr)$/i.exec(name) ?? [];
  const kind = kindOfExtension(extension);
  // "Sc.A001.mov" has one extension, and "C0001.MP4.xmp" has two.
  const inner = ending.slice(1, -extension.length - 1);
  const cut = kindOfExtension(inner) ? ending.length : extension.length + 1;
  return extension === '' || (!kind && /\d{3}$/.test(extension))
    ? { stem: name, extension: '', kind: undefined }
    : { stem: name.slice(0, -cut), extension: extension.toLowerCase(), kind };
}
