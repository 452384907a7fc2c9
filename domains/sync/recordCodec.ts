import { fromByteArray, toByteArray } from 'base64-js';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import { ATTACHMENT_DIRECTORY } from '@/core/files';
import migrations from '@/drizzle/migrations';

import { syncedTables, type TableInfo } from './tables';

/** The version of sync files and backups. Every migration increases it. */
export const DATA_VERSION: number = migrations.journal.entries.length;

export type RecordValues = Record<string, unknown>;

/** One version of a row. */
export interface SyncRecord {
  tableName: string;
  id: string;
  hlcTimestamp: string;
  /** The latest version by each other device that this one descends from. */
  baseHlcTimestamps: string[];
  /** Null when the row is purged. */
  values: RecordValues | null;
}

export const filePathSchema = z.string().regex(new RegExp(`^${ATTACHMENT_DIRECTORY}\\w[\\w.-]*$`));

// The first digit is limited so that the clock can always advance within its fixed width.
const hlcTimestampSchema = z.string().regex(/^[0-8]\d{13}-[0-9a-z]{4}-[0-9a-z]+$/);

const recordSchema = z.object({
  tableName: z.string(),
  id: z.string().regex(/^[\w-]+$/),
  hlcTimestamp: hlcTimestampSchema,
  baseHlcTimestamps: z.array(hlcTimestampSchema),
  values: z.record(z.string(), z.unknown()).nullable(),
});

const binarySchema = z.base64().transform(toByteArray);

function createValueSchema(key: string, column: SQLiteColumn): z.ZodType {
  if (key === 'filePath') return filePathSchema;
  if (column.getSQLType() === 'blob') return binarySchema;
  if (column.enumValues?.length) return z.enum(column.enumValues);
  if (column.dataType === 'json') return z.union([z.array(z.unknown()), z.looseObject({})]);
  if (column.dataType === 'boolean') return z.boolean();
  return column.dataType === 'number' ? z.number() : z.string();
}

/** An older version may lack a column that is nullable or has a default. */
function createValuesSchema({ valueColumns }: TableInfo): z.ZodType<RecordValues> {
  const entries = Object.entries(valueColumns).map(([key, column]) => {
    const valueSchema = createValueSchema(key, column);
    if (!column.notNull) return [key, valueSchema.nullish()];
    return [key, column.hasDefault ? valueSchema.optional() : valueSchema];
  });
  return z.object(Object.fromEntries(entries));
}

let valuesSchemas: Map<string, z.ZodType<RecordValues>> | undefined;

/** Returns null when `text` is not JSON that matches `schema`. */
export function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Returns one line of JSON, with binary values in base64. */
export function encodeRecord(record: SyncRecord): string {
  const { tableName, id, hlcTimestamp, baseHlcTimestamps } = record;
  const values = record.values && { ...record.values };
  if (values) {
    for (const [key, value] of Object.entries(values)) {
      if (ArrayBuffer.isView(value)) values[key] = fromByteArray(value as Uint8Array);
    }
  }
  return JSON.stringify({ tableName, id, hlcTimestamp, baseHlcTimestamps, values });
}

/** Returns null when `line` is not a valid version of a row of a synced table. */
export function decodeRecord(line: string): SyncRecord | null {
  valuesSchemas ??= new Map(syncedTables.map((table) => [table.name, createValuesSchema(table)]));
  const record = parseJson(line, recordSchema);
  const valuesSchema = record && valuesSchemas.get(record.tableName);
  if (!record || !valuesSchema) return null;
  if (record.values === null) return record;
  const { data: values } = valuesSchema.safeParse(record.values);
  return values ? { ...record, values } : null;
}

export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}

export function encodeLines(lines: string[]): Uint8Array {
  return encodeText(lines.map((line) => `${line}\n`).join(''));
}

export function decodeLines(bytes: Uint8Array): string[] {
  return decodeText(bytes).split('\n').filter(Boolean);
}
