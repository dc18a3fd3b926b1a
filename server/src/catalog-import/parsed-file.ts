import type { ImportProblem, ImportReport } from '@freguesia/core/api/catalog-import';
import type { ImportRow } from './parse-rows';

export interface ParsedFile extends Pick<ImportReport, 'columns' | 'mapping' | 'sheetNames' | 'problems'> {
  rows: ImportRow[];
}

export function createUnparsedFile(problem: ImportProblem): ParsedFile {
  return { rows: [], problems: [problem], columns: [], mapping: {}, sheetNames: [] };
}
