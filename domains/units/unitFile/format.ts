import { z } from 'zod';

import { UserFacingError } from '@/core/errors';
import { i18n } from '@/core/i18n';
import { MAX_TITLE_LENGTH, titleSchema } from '@/core/validation';
import { orientations, paperSchema } from '@/domains/notebooks/paper';
import { curriculumLevels } from '@/domains/school/curriculumLevels';
import { accentNames } from '@/tokens';

import { findFileKind, type FileKind } from '../fileFormats';
import { webUrlSchema } from '../forms';

// docs/unit-file.md describes this format.

export const UNIT_FILE_EXTENSION = 'pautaunit';
export const UNIT_FILE_MIME_TYPE = 'application/octet-stream';
export const MANIFEST_PATH = 'unit.json';
export const FORMAT_HEADER = { format: 'pauta-unit', version: 1 } as const;

const MAX_UNPACKED_BYTES = 2e9;
const MAX_ENTRY_COUNT = 2000;

/** The largest page that PDF allows. */
const MAX_LENGTH_PT = 14_400;

const lengthSchema = z.number().positive().max(MAX_LENGTH_PT);
const inkPathSchema = z.string().regex(/^ink\/[\w-]+\.json$/);

function createFilePathSchema(kind: FileKind): z.ZodString {
  return z
    .string()
    .regex(/^files\/[\w-]+\.\w+$/)
    .refine((path) => findFileKind(path) === kind);
}

const annotationsSchema = z.array(
  z.object({ pageIndex: z.int().nonnegative(), ink: inkPathSchema }),
);

const materialSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('pdf'),
    title: titleSchema,
    file: createFilePathSchema('pdf'),
    annotations: annotationsSchema,
  }),
  z.object({
    kind: z.literal('image'),
    title: titleSchema,
    file: createFilePathSchema('image'),
    width: lengthSchema,
    height: lengthSchema,
    annotations: annotationsSchema,
  }),
  z.object({ kind: z.literal('slides'), title: titleSchema, file: createFilePathSchema('slides') }),
  z.object({ kind: z.literal('video'), title: titleSchema, file: createFilePathSchema('video') }),
  z.object({ kind: z.literal('link'), title: titleSchema, url: webUrlSchema }),
  z.object({ kind: z.literal('note'), title: titleSchema, body: z.string() }),
  z.object({
    kind: z.literal('notebook'),
    title: titleSchema,
    coverColor: z.enum(accentNames),
    orientation: z.enum(orientations),
    paper: paperSchema,
    pages: z
      .array(
        z.object({
          paper: paperSchema,
          isBookmarked: z.boolean(),
          bookmarkName: z.string().max(MAX_TITLE_LENGTH),
          ink: inkPathSchema.nullable(),
        }),
      )
      .min(1),
  }),
]);

export const manifestSchema = z.object({
  format: z.literal(FORMAT_HEADER.format),
  version: z.literal(FORMAT_HEADER.version),
  title: titleSchema,
  subjectName: titleSchema,
  curriculumLevel: z.enum(curriculumLevels),
  criterionIds: z.array(z.string().min(1)),
  materials: z.array(materialSchema).max(MAX_ENTRY_COUNT),
});

/** Parsing drops every other column of a row, such as its id and timestamps. */
export const inkSchema = z.object({
  strokes: z.array(
    z.object({
      kind: z.enum(['pen', 'highlighter']),
      color: z.string().regex(/^#[0-9a-f]{6}$/i),
      width: lengthSchema,
      points: z.base64().min(1),
    }),
  ),
  images: z.array(
    z.object({
      file: createFilePathSchema('image'),
      centerX: z.number(),
      centerY: z.number(),
      width: lengthSchema,
      height: lengthSchema,
      rotation: z.number(),
      cropX: z.number(),
      cropY: z.number(),
      cropWidth: z.number().positive(),
      cropHeight: z.number().positive(),
    }),
  ),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestMaterial = z.infer<typeof materialSchema>;
export type Ink = z.infer<typeof inkSchema>;

/** Thrown when a unit file would exceed, or exceeds, a limit. Its message states the limit. */
export class UnitFileLimitError extends UserFacingError {}

export function assertWithinLimits(entrySizes: number[]): void {
  if (entrySizes.length > MAX_ENTRY_COUNT) {
    throw new UnitFileLimitError(i18n.t('units:file.tooManyEntries', { limit: MAX_ENTRY_COUNT }));
  }
  if (entrySizes.reduce((sum, size) => sum + size, 0) > MAX_UNPACKED_BYTES) {
    const limit = `${MAX_UNPACKED_BYTES / 1e9} GB`;
    throw new UnitFileLimitError(i18n.t('units:file.tooLarge', { limit }));
  }
}
