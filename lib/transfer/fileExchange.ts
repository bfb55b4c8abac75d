import type { ByteSource } from '@/lib/storage/fileStore';
import type { Stop } from '@/lib/system/systemService';

/** A file from outside the app. */
export interface IncomingFile {
  /** For display only: it may lack an extension or have a wrong one. */
  name: string;
  /** Closing the source removes any temporary copy that was made to read it. */
  open(): Promise<ByteSource>;
}

export interface OutgoingFile {
  /** A path in the file store. The receiver sees its last part as the file's name. */
  path: string;
  kind: 'gpx' | 'bundle';
}

export interface FileExchange {
  /** Null when the user backs out of the picker. */
  pick(): Promise<IncomingFile | null>;
  /** Files opened with or shared to the app, including one that launched it. */
  onIncoming(listener: (file: IncomingFile) => void): Stop;
  /** The receiving app may still be reading the file when this resolves. */
  share(file: OutgoingFile): Promise<void>;
  canMail(): Promise<boolean>;
  mail(file: OutgoingFile, message: { subject: string; body: string }): Promise<void>;
}
