import { DATA_VERSION, type SyncRecord } from './recordCodec';

const extensions = { record: 'json', strokes: 'jsonl', attachment: 'json', chunk: 'bin' };

export type FileKind = keyof typeof extensions;

/** What the name of a file of the sync directory says about it. */
export interface SyncFile {
  name: string;
  dataVersion: number;
  kind: FileKind;
  /** `[tableName, id, hlcTimestamp]` for a record, `[surfaceId]` for strokes, otherwise empty. */
  subject: string[];
  contentHash: string;
}

// Anything may follow the hash, because providers add a suffix to the name of a conflict copy.
const NAME_PATTERN = /^v(\d+)\.([a-z]+)\.((?:[\w-]+\.)*?)([0-9a-f]{32})(?![0-9a-f])/;

export function createSyncFile(kind: FileKind, subject: string[], contentHash: string): SyncFile {
  const name = [`v${DATA_VERSION}`, kind, ...subject, contentHash, extensions[kind]].join('.');
  return { name, dataVersion: DATA_VERSION, kind, subject, contentHash };
}

/** Returns null for a file that is not Pauta's. A newer version may use kinds unknown here. */
export function parseFileName(name: string): SyncFile | null {
  const [, version, kind = '', subject = '', contentHash = ''] = NAME_PATTERN.exec(name) ?? [];
  const dataVersion = Number(version);
  if (!Object.hasOwn(extensions, kind) && !(dataVersion > DATA_VERSION)) return null;
  const subjectParts = subject.split('.').slice(0, -1);
  return { name, dataVersion, kind: kind as FileKind, subject: subjectParts, contentHash };
}

export function getRecordSubject({ tableName, id, hlcTimestamp }: SyncRecord): string[] {
  return [tableName, id, hlcTimestamp];
}

export function getRecordKey(tableName: string, id: string): string {
  return `record.${tableName}.${id}`;
}

export function getStrokesKey(surfaceId: string): string {
  return `strokes.${surfaceId}`;
}

export function getContentKey(kind: FileKind, contentHash: string): string {
  return `${kind}.${contentHash}`;
}

/** Files with the same key supersede each other. */
export function getFileKey({ kind, subject, contentHash }: SyncFile): string {
  const [first = '', second = ''] = subject;
  if (kind === 'record') return getRecordKey(first, second);
  return kind === 'strokes' ? getStrokesKey(first) : getContentKey(kind, contentHash);
}

/** Orders files with equal content the same way on every device, originals before their copies. */
export function compareNames(first: SyncFile, second: SyncFile): number {
  return first.name.length - second.name.length || (first.name < second.name ? -1 : 1);
}
