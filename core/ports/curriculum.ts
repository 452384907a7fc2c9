/** The files that `npm run build:criteria` writes, as installed with the app. */
export interface CriteriaAssets {
  /** Resolves to null when this build lacks the file. */
  readText(fileName: string): Promise<string | null>;
}

export interface CurriculumAdapters {
  criteriaAssets: CriteriaAssets;
}
