import escapeHtml from 'escape-html';

/** Markup that is inserted as is. Create it with `html`, or directly only from markup that holds no user text. */
export interface SafeHtml {
  readonly markup: string;
}

type HtmlValue = SafeHtml | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value == null) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes each value, except the results of other `html` templates. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return { markup: literals.map((literal, index) => literal + renderValue(values[index])).join('') };
}
