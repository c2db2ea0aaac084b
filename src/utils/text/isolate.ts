const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;
const ISOLATED = /\u2068[^\u2068\u2069]*\u2069/g;

/** Keeps words that run from right to left from turning the sentence around them. An isolate ends with its line. */
export function isolate(text: string): string {
  if (!RIGHT_TO_LEFT.test(text)) return text;
  return text.replace(/.+/g, line => (RIGHT_TO_LEFT.test(line.replace(ISOLATED, '')) ? `\u2068${line}\u2069` : line));
}

/** A line of facts, without those that are missing. */
export function dotted(...facts: (string | number | null | undefined | false)[]): string {
  return facts.flatMap(fact => (fact ? isolate(String(fact)) : [])).join(' · ');
}
