import type { PickedFile } from '@/domain/transfer/read-file';

export interface OutgoingFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
  kind: 'project' | 'report';
}

/** The share sheet and the file picker. */
export interface FileExchange {
  /** Resolves on cancel too, so it is no proof that anything was sent. */
  share(file: OutgoingFile): Promise<void>;
  /** Undefined when the user cancels. */
  pick(): Promise<PickedFile | undefined>;
}
