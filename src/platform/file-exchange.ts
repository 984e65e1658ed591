import type { PickedFile } from '@/domain/transfer/read-file';

export interface OutgoingFile {
  /** iOS takes the file's type from its extension. */
  name: string;
  /** For Android and browsers. */
  mediaType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface IncomingFile extends PickedFile {
  /** Deletes the copy that the system made for the app, if it made one. Never throws. */
  release(): void;
}

/** The share sheet, the file picker, and files that are opened with the app. */
export interface FileExchange {
  /** Resolves on cancel too, so it is no proof that anything was sent. */
  share(file: OutgoingFile): Promise<void>;
  /** Undefined when the user cancels. */
  pick(): Promise<IncomingFile | undefined>;
  /** Calls back with the file that launched the app, and with each later one. Returns the way to stop. */
  onHandOver(listener: (file: IncomingFile) => void): () => void;
}
