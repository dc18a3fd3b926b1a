import type { ImportOptions, ImportProblem, ImportReport } from '@freguesia/core/api/catalog-import';
import { FILE_PROBLEM_CODES } from '@freguesia/core/catalog-import';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/Choice';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';

const SEPARATORS = [
  { decimalSeparator: ',', labelKey: 'catalogImport.decimalComma' },
  { decimalSeparator: '.', labelKey: 'catalogImport.decimalPoint' },
] as const;

interface ImportProblemsProps {
  report: ImportReport;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

export function ImportProblems({
  report: { problems, problemCount },
  options,
  onChange,
}: ImportProblemsProps): ReactNode {
  const { t } = useTranslation();

  function describeProblem({ code, field, value, row }: ImportProblem): string {
    return t(`catalogImport.problemTexts.${code}`, {
      field: field && t(`catalogImport.fields.${field}`),
      value,
      row,
    });
  }

  const fileProblem = problems.find((problem) => FILE_PROBLEM_CODES.some((code) => code === problem.code));
  if (fileProblem) return <Notice tone="warning" message={describeProblem(fileProblem)} />;

  const asksForSeparator =
    options.decimalSeparator !== undefined || problems.some(({ code }) => code === 'ambiguous_number');
  return (
    <>
      {asksForSeparator && (
        <Card title={t('catalogImport.separatorQuestion')}>
          {SEPARATORS.map(({ decimalSeparator, labelKey }) => (
            <ChoiceRow
              key={decimalSeparator}
              label={t(labelKey)}
              selected={options.decimalSeparator === decimalSeparator}
              onPress={() => onChange({ ...options, decimalSeparator })}
            />
          ))}
        </Card>
      )}
      {problemCount > 0 && (
        <Card title={t('catalogImport.problems', { count: problemCount })}>
          <SwitchRow
            label={t('catalogImport.skipInvalidRows')}
            value={options.skipInvalidRows ?? false}
            onChange={(skipInvalidRows) => onChange({ ...options, skipInvalidRows })}
          />
          {problems.map((problem) => (
            <View key={problem.row}>
              <Text variant="label" tone="danger">
                {t('catalogImport.row', { number: problem.row })}
              </Text>
              <Text variant="small">{describeProblem(problem)}</Text>
            </View>
          ))}
          {problemCount > problems.length && (
            <Text variant="small">
              {t('catalogImport.moreRows', { number: problemCount - problems.length })}
            </Text>
          )}
        </Card>
      )}
    </>
  );
}
