import { and, asc, eq, inArray, isNull, type SQL } from 'drizzle-orm';

import type { Database } from '@/core/db/database';
import { createDeterministicId } from '@/core/db/ids';
import { compareText } from '@/core/text';
import type { CurriculumLevel } from '@/domains/school/curriculumLevels';
import { getGroup } from '@/domains/school/queries';
import { getRegion, type Region } from '@/domains/school/region';

import { getIdCode } from './ids';
import {
  criteria,
  curriculumBlocks,
  groupCurricula,
  loadedCatalogues,
  specificCompetences,
} from './schema';
import type { CurriculumBlock, SpecificCompetence } from './schema';
import { findMatchingSubject, isRegionalVersion } from './subjectMatching';

export interface Criterion {
  id: string;
  /** Empty when the legal text does not number the criterion. */
  code: string;
  /** Empty when no catalogue on this device has the criterion. */
  text: string;
  /** Key-competence descriptors, such as `CCL1`. */
  competenceCodes: string[];
  specificCompetence: SpecificCompetence | null;
  /** Null when no catalogue on this device has the criterion. */
  block: CurriculumBlock | null;
}

export interface GroupCurriculum {
  /** The subjects on offer: the region's, then the national ones that the region lacks. */
  blocks: CurriculumBlock[];
  /** The teacher's choice, else the match by name. */
  block: CurriculumBlock | null;
}

function selectCriteria({ orm }: Database, condition: SQL | undefined): Criterion[] {
  return orm
    .select({
      id: criteria.id,
      code: criteria.code,
      text: criteria.text,
      competenceCodes: criteria.competenceCodes,
      specificCompetence: specificCompetences,
      block: curriculumBlocks,
    })
    .from(criteria)
    .innerJoin(curriculumBlocks, eq(curriculumBlocks.id, criteria.blockId))
    .leftJoin(specificCompetences, eq(specificCompetences.id, criteria.specificCompetenceId))
    .where(condition)
    .orderBy(asc(curriculumBlocks.scope), asc(criteria.position))
    .all();
}

function createUnresolvedCriterion(id: string): Criterion {
  return {
    id,
    code: getIdCode(id),
    text: '',
    competenceCodes: [],
    specificCompetence: null,
    block: null,
  };
}

/** Returns one criterion per distinct id, in legal order. Unknown ids come last, without text. */
export function listCriteria(database: Database, criterionIds: readonly string[]): Criterion[] {
  if (criterionIds.length === 0) return [];
  const resolvedCriteria = selectCriteria(database, inArray(criteria.id, [...criterionIds]));
  const unresolvedIds = new Set(criterionIds);
  for (const { id } of resolvedCriteria) unresolvedIds.delete(id);
  return [...resolvedCriteria, ...[...unresolvedIds].map(createUnresolvedCriterion)];
}

export function listBlockCriteria(database: Database, blockId: string | null): Criterion[] {
  if (blockId === null) return [];
  const isCurrent = eq(criteria.version, curriculumBlocks.version);
  return selectCriteria(database, and(eq(criteria.blockId, blockId), isCurrent));
}

/** The scopes whose criteria are offered: the teacher's region and the national one. */
export function listOfferedScopes(database: Database): Region[] {
  return [...new Set<Region>([getRegion(database), 'es'])];
}

export function listLoadedCatalogues({ orm }: Database): (typeof loadedCatalogues.$inferSelect)[] {
  return orm.select().from(loadedCatalogues).orderBy(asc(loadedCatalogues.scope)).all();
}

function listScopeBlocks(
  { orm }: Database,
  scope: Region,
  level: CurriculumLevel,
): CurriculumBlock[] {
  return orm
    .select({ block: curriculumBlocks })
    .from(curriculumBlocks)
    .innerJoin(loadedCatalogues, eq(loadedCatalogues.version, curriculumBlocks.version))
    .where(eq(curriculumBlocks.scope, scope))
    .all()
    .map(({ block }) => block)
    .filter((block) => level === 'other' || block.levels.includes(level))
    .sort(
      (first, second) => compareText(first.name, second.name) || compareText(first.id, second.id),
    );
}

/** For the level `other`, returns the blocks of every level. */
function listOfferedBlocks(database: Database, level: CurriculumLevel): CurriculumBlock[] {
  const [ownBlocks = [], nationalBlocks = []] = listOfferedScopes(database).map((scope) =>
    listScopeBlocks(database, scope, level),
  );
  const missingBlocks = nationalBlocks.filter(
    (national) =>
      !ownBlocks.some(
        (own) =>
          own.levels.some((ownLevel) => national.levels.includes(ownLevel)) &&
          isRegionalVersion(own.name, national.name),
      ),
  );
  return [...ownBlocks, ...missingBlocks];
}

/** Without a group, every level is offered and nothing is matched. */
export function getGroupCurriculum(database: Database, groupId: string | null): GroupCurriculum {
  const group = groupId === null ? null : getGroup(database, groupId);
  const blocks = listOfferedBlocks(database, group?.curriculumLevel ?? 'other');
  if (!group) return { blocks, block: null };
  const choice = database.orm
    .select()
    .from(groupCurricula)
    .where(and(eq(groupCurricula.groupId, group.id), isNull(groupCurricula.deletedAt)))
    .get();
  const chosenBlock = blocks.find(({ id }) => id === choice?.blockId);
  if (chosenBlock) return { blocks, block: chosenBlock };
  const canMatch = group.curriculumLevel !== 'other';
  return { blocks, block: canMatch ? findMatchingSubject(group.subject.name, blocks) : null };
}

export function setGroupCurriculum(database: Database, groupId: string, blockId: string): void {
  database.runTransaction((transaction) =>
    transaction.upsert(groupCurricula, createDeterministicId('groupCurriculum', groupId), {
      groupId,
      blockId,
    }),
  );
}

/** The criteria of the group's curriculum subject. */
export function listGroupCriteria(database: Database, groupId: string | null): Criterion[] {
  return listBlockCriteria(database, getGroupCurriculum(database, groupId).block?.id ?? null);
}
