import escapeHtml from 'escape-html';

/** HTML or XML that is safe to send as it is. */
export class Markup {
  constructor(readonly source: string) {}
}

type Part = Markup | string | number | false | null | undefined | Part[];

function write(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.map(write).join('');
  return part === false || part === null || part === undefined ? '' : escapeHtml(String(part));
}

/** A template whose values stay text, in an element and in a quoted attribute alike. */
export function markup(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(strings.reduce((source, string, index) => source + write(parts[index - 1]) + string));
}

/** For a script element, where entities are not read and only “<” could end the data. */
export function scriptJson(data: object): Markup {
  return new Markup(JSON.stringify(data).replaceAll('<', '\\u003c'));
}
