import type { BlockDraft } from '@/domains/curriculum/catalogueFile';

import { createLevels } from '../levels';
import { parseCompetences } from './competences';
import { parseCriteriaRuns, type ParserContext } from './criteriaRuns';
import { parseSubjectHeading, type SubjectHeading } from './headings';
import { splitLines, type Line } from './lines';

const MIN_WRAPPED_LINE_LENGTH = 30;

interface SubjectSection extends SubjectHeading {
  lines: Line[];
}

/** A heading may wrap onto a second line. The current subject's heading may repeat. */
function splitSubjects(
  lines: Line[],
  { stage, hasUpperCaseSubjects }: ParserContext,
): SubjectSection[] {
  const sections: SubjectSection[] = [];
  lines.forEach((line, index) => {
    const twoLines =
      line.text.length < MIN_WRAPPED_LINE_LENGTH ? '' : `${line.text} ${lines[index + 1]?.text}`;
    const heading = parseSubjectHeading(stage, twoLines) ?? parseSubjectHeading(stage, line.text);
    const section = sections.at(-1);
    const isHeading = heading && !(hasUpperCaseSubjects && /\p{Ll}/u.test(line.text));
    const isNew =
      isHeading &&
      (heading.name !== section?.name ||
        (heading.years.length === 1 && `${heading.years}` !== `${section.years}`));
    if (isNew) sections.push({ ...heading, lines: [] });
    else section?.lines.push(line);
  });
  return sections;
}

/** Parses the annex that holds the subjects of one stage. The result is not yet validated. */
export function parseGazette(
  annex: string,
  legalReference: string,
  context: ParserContext,
): BlockDraft[] {
  return splitSubjects(splitLines(annex), context).flatMap((section) => {
    const competences = parseCompetences(
      section.lines.map(({ text }) => text),
      context.lexicon,
    );
    return parseCriteriaRuns(section.lines, context).map(({ level, criteria }) => ({
      subject: section.name,
      variant: level?.variant ?? null,
      levels: createLevels(context.stage, level?.years ?? section.years),
      legalReference,
      isIncomplete: false,
      competences: [...new Set(criteria.map((criterion) => criterion.specificCompetenceCode))].map(
        (code) => ({
          code,
          text: competences.find((competence) => competence.code === code)?.text ?? '',
        }),
      ),
      criteria: criteria.map((criterion) => ({
        ...criterion,
        competenceCodes:
          competences.find(({ code }) => code === criterion.specificCompetenceCode)?.descriptors ??
          [],
      })),
    }));
  });
}
