import { formatMoney } from '@freguesia/core/money';
import { getIn, setIn, type FormikErrors } from 'formik';
import type { z } from 'zod';
import { i18n } from './i18n';

type Issue = z.core.$ZodIssue;

/** zod compiles a schema with `new Function` after a few uses, which the web app's CSP forbids. */
export const PARSE_OPTIONS = { jitless: true };

function describeRange(issue: z.core.$ZodIssueTooSmall | z.core.$ZodIssueTooBig): string {
  const bound = issue.code === 'too_small' ? 'min' : 'max';
  const count = Number(issue.code === 'too_small' ? issue.minimum : issue.maximum);
  if (issue.origin === 'string') return i18n.t(`validation.${bound}Length`, { count });
  if (issue.origin === 'array') return i18n.t(`validation.${bound}Items`, { count });
  const limit = /cents$/i.test(String(issue.path.at(-1))) ? formatMoney(count) : count;
  return i18n.t(`validation.${bound}${issue.inclusive ? 'Inclusive' : 'Exclusive'}`, { limit });
}

function describeIssue(issue: Issue, value: unknown): string {
  const rules: Record<string, string> = i18n.t('validation.rules', { returnObjects: true });
  const isBlankText = typeof value === 'string' && value.trim() === '';
  if (issue.code === 'custom' && !isBlankText)
    return rules[issue.params?.rule] ?? i18n.t('validation.invalid');
  if (isBlankText || value === undefined || value === null) return i18n.t('validation.rules.required');
  if (issue.code === 'too_small' || issue.code === 'too_big') return describeRange(issue);
  if (issue.code === 'invalid_format' && issue.format === 'email') return i18n.t('validation.email');
  if (issue.code === 'invalid_format' && issue.format === 'datetime') return i18n.t('validation.date');
  if (issue.code === 'invalid_type' && typeof value === 'number') {
    return i18n.t(Number.isNaN(value) ? 'validation.number' : 'validation.integer');
  }
  return i18n.t('validation.invalid');
}

/** Validates `input` and returns the first message for each field, in the app's language. */
export function getFormErrors<Values>(schema: z.ZodType, input: unknown): FormikErrors<Values> {
  const issues = schema.safeParse(input, PARSE_OPTIONS).error?.issues ?? [];
  return issues.reduce<FormikErrors<Values>>((errors, issue) => {
    const path = issue.path.join('.') || 'form';
    return getIn(errors, path) ? errors : setIn(errors, path, describeIssue(issue, getIn(input, path)));
  }, {});
}
