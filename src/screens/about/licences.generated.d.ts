// The shape of licences.generated.json, which scripts/collect-licences.ts writes at build time.

export interface LicensedWork {
  name: string;
  licence: string;
  /** Places in `paragraphs`. */
  text: number[];
}

export interface Licences {
  fonts: LicensedWork[];
  libraries: LicensedWork[];
  paragraphs: string[];
}

declare const licences: Licences;
export default licences;
