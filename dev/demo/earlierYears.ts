import { millisecondsInDay } from 'date-fns/constants';
import { getTableName, sql, type SQL } from 'drizzle-orm';

import type { SyncedTable } from '@/core/db/columns';
import type { Database } from '@/core/db/database';
import { outbox } from '@/core/db/schema';
import { sharedSettings } from '@/domains/school/schema';
import { listSyncedTables } from '@/domains/trash/relations';

/** 52 weeks, so that every date keeps its weekday. */
const YEAR_DAY_COUNT = 364;

function listColumnNames({ orm }: Database, table: SyncedTable): string[] {
  return orm
    .all<{ name: string }>(sql`select name from pragma_table_info(${getTableName(table)})`)
    .map(({ name }) => name);
}

/** The value of a column in the copy from `yearOffset` years ago. */
function shiftColumn(name: string, isKey: boolean, yearOffset: number): SQL {
  const column = sql.identifier(name);
  const dayCount = yearOffset * YEAR_DAY_COUNT;
  // An offset replaces the UUID's version digit and the two after it.
  if (isKey)
    return sql`substr(${column}, 1, 14) || ${`8${String(yearOffset).padStart(2, '0')}`} || substr(${column}, 18)`;
  if (/date$|^valid_/.test(name)) return sql`date(${column}, ${`-${dayCount} days`})`;
  if (name === 'completed_at') return sql`created_at - ${dayCount * millisecondsInDay}`;
  if (name.endsWith('_at')) return sql`${column} - ${dayCount * millisecondsInDay}`;
  return name === 'is_archived' ? sql`1` : sql`${column}`;
}

/** Repeats every record, ink included, in `yearCount` archived years with their tasks completed. */
export function addEarlierYears(database: Database, yearCount: number): void {
  database.runTransaction(({ orm }) => {
    orm.run(sql`pragma defer_foreign_keys = on`);
    for (const table of listSyncedTables().filter((table) => table !== sharedSettings)) {
      const names = listColumnNames(database, table);
      const lastRowId = orm
        .select({ lastRowId: sql<number>`coalesce(max(rowid), 0)` })
        .from(table)
        .get()?.lastRowId;
      const keyNames = orm
        .all<{ from: string }>(
          sql`select "from" from pragma_foreign_key_list(${getTableName(table)})`,
        )
        .map(({ from }) => from);
      for (let yearOffset = 1; yearOffset <= yearCount; yearOffset++) {
        const values = names.map((name) =>
          shiftColumn(name, ['id', 'surface_id', ...keyNames].includes(name), yearOffset),
        );
        orm.run(
          sql`insert into ${table} select ${sql.join(values, sql`, `)} from ${table} where rowid <= ${lastRowId}`,
        );
      }
      orm.run(
        sql`insert or ignore into ${outbox} (table_name, record_id) select ${getTableName(table)}, id from ${table}`,
      );
    }
  });
}
