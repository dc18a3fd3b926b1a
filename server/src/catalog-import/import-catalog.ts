import { eq } from 'drizzle-orm';
import type { ImportOptions, ImportReport } from '@freguesia/core/api/catalog-import';
import { MINUTE_MS } from '@freguesia/core/durations';
import type { Language } from '@freguesia/core/languages';
import { LIMITS } from '@freguesia/core/limits';
import type { SessionUser } from '../accounts/sessions';
import { requirePermission } from '../businesses/access';
import { beginCatalogChange } from '../catalog/catalog-version';
import { sections } from '../catalog/tables';
import type { AppContext } from '../context';
import { type Executor, runTransaction } from '../database/connection';
import { ApiError } from '../http/errors';
import { enforceRateLimit } from '../http/rate-limit';
import { applyImport } from './apply-import';
import { matchItems } from './match-items';
import type { ParsedFile } from './parsed-file';
import { type ImportPlan, planImport } from './plan-import';
import { runParser } from './run-parser';
import { loadStoredItems } from './stored-items';

const IMPORT_RATE_LIMIT = { name: 'catalog-import', maxCount: 120, windowMs: MINUTE_MS };
const MAX_REPORTED_PROBLEMS = 200;
const MAX_REPORTED_CHANGES = 10;
const DEFAULT_SECTION_NAMES: Record<Language, string> = { 'pt-BR': 'Produtos', en: 'Products' };

export interface ImportRequest {
  businessId: string;
  file: File;
  options: ImportOptions;
  isPreview: boolean;
}

/** Compares the file with the stored catalog. Throws if the import must not be applied. */
async function checkImport(
  executor: Executor,
  { businessId, options }: ImportRequest,
  { rows, ...file }: ParsedFile,
  language: Language,
): Promise<{ plan: ImportPlan; report: ImportReport }> {
  const items = await loadStoredItems(executor, businessId);
  const { matches, problems: matchProblems } = matchItems(rows, items);
  const storedSections = await executor.select().from(sections).where(eq(sections.businessId, businessId));
  const plan = planImport(matches, { sections: storedSections, items }, DEFAULT_SECTION_NAMES[language]);

  const problems = [...file.problems, ...matchProblems].sort((a, b) => a.row - b.row);
  const created = matches.filter((match) => !match.item).length;
  const report: ImportReport = {
    ...file,
    created,
    updated: matches.length - created,
    unchanged: matches.length - plan.changes.length,
    problemCount: problems.length,
    problems: problems.slice(0, MAX_REPORTED_PROBLEMS),
    changes: plan.changes
      .slice(0, MAX_REPORTED_CHANGES)
      .map(({ values, ...change }) => ({ ...change, name: values.name, priceCents: values.priceCents })),
  };

  const [firstProblem] = problems;
  if (firstProblem && (!options.skipInvalidRows || matches.length === 0)) {
    throw new ApiError(
      'import_failed',
      `Nothing was imported. Row ${firstProblem.row}: ${firstProblem.message}`,
      report,
    );
  }
  if (
    items.length + created > LIMITS.itemsPerBusiness ||
    storedSections.length + plan.newSections.length > LIMITS.sectionsPerBusiness
  ) {
    throw new ApiError(
      'limit_reached',
      `A catalog holds at most ${LIMITS.itemsPerBusiness} items and ${LIMITS.sectionsPerBusiness} sections`,
    );
  }
  return { plan, report };
}

export async function importCatalog(
  context: AppContext,
  user: SessionUser,
  request: ImportRequest,
): Promise<ImportReport> {
  await requirePermission(context.db, user.id, request.businessId, 'edit_catalog');
  await enforceRateLimit(context, IMPORT_RATE_LIMIT, user.id);
  const file = await runParser(context, Buffer.from(await request.file.arrayBuffer()), request.options);
  if (request.isPreview) return (await checkImport(context.db, request, file, user.language)).report;

  return runTransaction(context.db, async (tx) => {
    await beginCatalogChange(tx, request.businessId);
    const { plan, report } = await checkImport(tx, request, file, user.language);
    await applyImport(tx, request.businessId, plan);
    return report;
  });
}
