import type { Command } from '../cli/command';
import { type AuditResult, runAudit } from './run-audit';

function formatResult({ name, description, violationCount, sampleIds, durationMs }: AuditResult): string {
  const heading = `${name.padEnd(22)}${description} (${Math.round(durationMs)} ms)`;
  if (violationCount === 0) return `ok    ${heading}`;
  return `FAIL  ${heading}\n      violations: ${violationCount}; first ids: ${sampleIds.join(', ')}`;
}

export const auditCommand: Command = {
  name: 'audit',
  parameterNames: [],
  summary: 'Check orders, payments and the ledger; exit with 1 if an invariant is broken',
  async run(db) {
    const results = await runAudit(db);
    const passedCount = results.filter((result) => result.violationCount === 0).length;
    console.log(
      [...results.map(formatResult), `${passedCount} of ${results.length} checks passed.`].join('\n'),
    );
    return passedCount === results.length ? 0 : 1;
  },
};
