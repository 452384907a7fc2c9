// The expected outcome, derived only from the writes that the repositories acknowledged. It reads
// the databases with plain SQL and shares no code with the sync engine.
import type { SqliteConnection } from '@/core/ports/sqliteConnection';

type Row = Record<string, unknown>;

/** The tables that the simulation edits, and the column and table of each one's owner. */
const ownerColumns: Record<string, [column: string, tableName: string] | null> = {
  tasks: null,
  grades: null,
  notebooks: null,
  pages: ['notebook_id', 'notebooks'],
  strokes: ['surface_id', 'pages'],
  units: null,
  materials: ['unit_id', 'units'],
};

export interface Version {
  hlcTimestamp: string;
  /** The row as JSON, or null after a purge. */
  content: string | null;
  isDeleted: boolean;
  ownerKey: string | null;
}

/** The version of each row of one database, by `table/id`. */
export type Snapshot = Map<string, Version>;

export function takeSnapshot(connection: SqliteConnection): Snapshot {
  const snapshot: Snapshot = new Map();
  for (const marker of connection.selectObjects('select * from purged_records', []) as Row[]) {
    const version = {
      hlcTimestamp: String(marker.hlc_timestamp),
      content: null,
      isDeleted: true,
      ownerKey: null,
    };
    snapshot.set(`${marker.table_name}/${marker.record_id}`, version);
  }
  for (const [tableName, owner] of Object.entries(ownerColumns)) {
    for (const row of connection.selectObjects(`select * from ${tableName}`, []) as Row[]) {
      const { hlc_timestamp: hlcTimestamp, base_hlc_timestamps: _history, ...content } = row;
      snapshot.set(`${tableName}/${row.id}`, {
        hlcTimestamp: String(hlcTimestamp),
        content: JSON.stringify(content),
        isDeleted: row.deleted_at !== null,
        ownerKey: owner && `${owner[1]}/${row[owner[0]]}`,
      });
    }
  }
  return snapshot;
}

/** The timestamps of the versions that the teacher can restore from Replaced edits. */
export function listKeptTimestamps(connection: SqliteConnection): string[] {
  const sql = `select hlc_timestamp from local_lost_values union
    select encoded_record ->> 'hlcTimestamp' from local_purge_conflict_records`;
  return connection.selectArrays(sql, []).flat().map(String);
}

/** Describes each row whose version is not the same in every snapshot. */
export function findDifferences(snapshots: Snapshot[]): string[] {
  const keys = new Set(snapshots.flatMap((snapshot) => [...snapshot.keys()]));
  return [...keys].flatMap((key) => {
    const versions = snapshots.map((snapshot) => snapshot.get(key));
    if (new Set(versions.map((version) => JSON.stringify(version))).size === 1) return [];
    return `${key} differs: ${versions.map((version) => version?.hlcTimestamp ?? 'absent').join(', ')}`;
  });
}

interface Write extends Version {
  /** The timestamps of the versions that this write knowingly replaced, directly or not. */
  ancestors: Set<string>;
}

export interface Model {
  /** Records the difference that one local edit made. */
  recordEdit(before: Snapshot, after: Snapshot): void;
  /** Describes each write that is missing from the converged state without a reason. */
  findLostWrites(finalSnapshot: Snapshot, keptTimestamps: Set<string>): string[];
}

export function createModel(): Model {
  const writesByKey = new Map<string, Write[]>();
  /** The versions that a device held when it purged them. */
  const purgedTimestamps = new Set<string>();

  /** True when the row, or an owner that it has had, was purged at some time. */
  function wasPurged(key: string | null): boolean {
    const writes = writesByKey.get(key ?? '') ?? [];
    return writes.some(({ content, ownerKey }) => content === null || wasPurged(ownerKey));
  }

  function findProblem(
    key: string,
    writes: Write[],
    finalSnapshot: Snapshot,
    keptTimestamps: Set<string>,
  ): string | null {
    const latest = writes.reduce((first, second) =>
      first.hlcTimestamp > second.hlcTimestamp ? first : second,
    );
    const actual = finalSnapshot.get(key);
    if (
      writes.some(({ ancestors, hlcTimestamp }) =>
        [...ancestors].some((ancestor) => ancestor > hlcTimestamp),
      )
    ) {
      return 'has a write that is ordered before one that it replaced';
    }
    const isLatest =
      actual?.hlcTimestamp === latest.hlcTimestamp && actual.content === latest.content;
    // The purge of an owner removes the latest write too, which must then be accounted for below.
    if (!isLatest && !writes.some(({ ownerKey }) => wasPurged(ownerKey))) {
      return `should be ${latest.content} but is ${actual?.content}`;
    }

    function isReplacedBy(write: Write, other: Write): boolean {
      if (other.ancestors.has(write.hlcTimestamp)) return true;
      if (other.hlcTimestamp <= write.hlcTimestamp || other.content === null) return false;
      // A purge also removes the row's lost values.
      return other.content === write.content || wasPurged(key);
    }
    const forgottenWrite = writes.find(
      (write) =>
        !write.isDeleted &&
        write.hlcTimestamp !== actual?.hlcTimestamp &&
        !keptTimestamps.has(write.hlcTimestamp) &&
        !purgedTimestamps.has(write.hlcTimestamp) &&
        !writes.some((other) => isReplacedBy(write, other)),
    );
    return forgottenWrite ? `lost ${forgottenWrite.content} without keeping it` : null;
  }

  return {
    recordEdit(before, after) {
      for (const [key, { hlcTimestamp }] of before) {
        if (!after.get(key)?.content) purgedTimestamps.add(hlcTimestamp);
      }
      for (const [key, version] of after) {
        const replacedTimestamp = before.get(key)?.hlcTimestamp;
        if (version.hlcTimestamp === replacedTimestamp) continue;
        const writes = writesByKey.get(key) ?? [];
        const replaced = writes.find(({ hlcTimestamp }) => hlcTimestamp === replacedTimestamp);
        const ancestors = new Set(replaced ? [replaced.hlcTimestamp, ...replaced.ancestors] : []);
        writesByKey.set(key, [...writes, { ...version, ancestors }]);
      }
    },
    findLostWrites: (finalSnapshot, keptTimestamps) =>
      [...writesByKey].flatMap(([key, writes]) => {
        const problem = findProblem(key, writes, finalSnapshot, keptTimestamps);
        return problem ? `${key} ${problem}` : [];
      }),
  };
}
