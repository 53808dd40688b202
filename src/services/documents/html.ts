import { escapeUTF8 } from 'entities';

/** Markup in which every value has been escaped. */
export interface Html {
  markup: string;
}

export type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.markup : escapeUTF8(String(value));
}

/** A template tag that escapes every value except another `html` result. Attribute values must be quoted. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: strings.map((string, index) => string + serializeValue(values[index])).join('') };
}
