import type { ActivityType } from '@/domains/gradebook/schema';

export const importKinds = ['roster', 'grades', 'rubric'] as const;

export type ImportKind = (typeof importKinds)[number];

/** What the teacher should check before confirming. */
export type Question = 'sheet' | 'header' | 'filter' | 'maximumScore';

export interface RowFilter {
  columnIndex: number;
  /** Null keeps every row. */
  value: string | null;
}

export interface GradeColumn {
  columnIndex: number;
  title: string;
  isIncluded: boolean;
  /** An average or total. Leaving it out is reported. */
  isSummary: boolean;
  maximumScore: number;
  /** Set once the teacher has seen and saved `maximumScore`. */
  isMaximumConfirmed?: boolean;
  /** The activity that receives the grades: undefined matches by title, and null creates one. */
  activityId?: string | null;
  /** Type, guidance and term apply to a new activity. A null `termIndex` is the current term. */
  type: ActivityType;
  guidanceOnly: boolean;
  termIndex: number | null;
}

/** Which rows of a sheet are students, and where their names are. */
export interface StudentMapping {
  headerRowNumber: number | null;
  /** Joined as `Surnames, Given name`: when there are several, the last is the given name. */
  nameColumnIndexes: number[];
  listNumberColumnIndex: number | null;
  statusColumnIndex: number | null;
  filters: RowFilter[];
}

export interface TableMapping extends StudentMapping {
  /** Empty for a class list. */
  gradeColumns: GradeColumn[];
  shouldRound: boolean;
}
