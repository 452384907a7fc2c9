import { createExportUri } from '@/core/files';
import type { Services } from '@/core/services';
import { getIdScope } from '@/domains/curriculum/ids';
import { loadCatalogues } from '@/domains/curriculum/loadCatalogue';
import { loadGradebook } from '@/domains/gradebook/gradebook';
import type { RubricContent } from '@/domains/rubrics/schema';

import {
  buildGradesSheet,
  buildGroupSheets,
  buildRubricSheet,
  linkYearActivities,
} from './exportSheets';
import { writeCsv, writeXlsx, type ExportFormat } from './writeWorkbook';

type ExportServices = Pick<Services, 'criteriaAssets' | 'database' | 'files' | 'random'>;

async function writeExportFile(
  services: ExportServices,
  title: string,
  format: ExportFormat,
  bytes: Uint8Array,
): Promise<string> {
  const uri = createExportUri(services, title, format);
  await services.files.writeBytes(uri, bytes);
  return uri;
}

/** Resolves to the URI of a temporary file. A CSV file has only the sheet of grades. */
export async function createGroupFile(
  services: ExportServices,
  groupId: string,
  format: ExportFormat,
): Promise<string> {
  const gradebook = loadGradebook(services.database, groupId);
  if (!gradebook) throw new Error(`groupId ${groupId} is deleted or unknown`);
  const { group } = gradebook.structure;
  const title = `${group.subject.name} ${group.name}`;
  if (format === 'csv')
    return writeExportFile(services, title, format, writeCsv(buildGradesSheet(gradebook)));
  const criterionIds = [...linkYearActivities(services.database, gradebook).keys()];
  await loadCatalogues(services, [...new Set(criterionIds.flatMap((id) => getIdScope(id) ?? []))]);
  return writeExportFile(
    services,
    title,
    format,
    writeXlsx(buildGroupSheets(services.database, gradebook)),
  );
}

export function createRubricFile(services: ExportServices, rubric: RubricContent): Promise<string> {
  return writeExportFile(
    services,
    rubric.title,
    'xlsx',
    writeXlsx([buildRubricSheet(services.database, rubric)]),
  );
}
