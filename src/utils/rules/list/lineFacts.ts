import { parseMoney } from '#src/utils/rules/core/money';
import type { LineFacts } from './lineTokens';

export interface SaidFacts extends Omit<LineFacts, 'price' | 'number'> {
  cents: number | null;
}

/** A number below this may be a sequel that the catalogue lacks. */
const LEAST_SURE_PRICE = 5;

/** The facts of tokens that follow a title. Null if they cannot all be about the copy. */
export function factsOf(tokens: LineFacts[], isNextToTitle: boolean = false): SaidFacts | null {
  const all = <Name extends keyof LineFacts>(name: Name): NonNullable<LineFacts[Name]>[] =>
    tokens.flatMap(token => (token[name] === undefined ? [] : [token[name] as NonNullable<LineFacts[Name]>]));
  const startsWithNumber = isNextToTitle && tokens[0]?.number !== undefined;
  const written = [...new Set(all('price').length > 0 ? all('price') : all('number'))];
  if (startsWithNumber && (written.join() !== tokens[0].number || tokens[0].number === '0')) return null;

  const parsed = written.length === 1 ? parseMoney(written[0]) : null;
  const cents = parsed && 'cents' in parsed ? parsed.cents : null;
  const conditions = all('condition');
  // Loose and in good shape is loose. Any other two contradict each other.
  const condition = conditions.find(each => each === 'disc_only') ?? conditions[0];
  const isUnclear =
    (written.length > 0 && cents === null) ||
    (startsWithNumber && Number(tokens[0].number) < LEAST_SURE_PRICE) ||
    (condition !== 'disc_only' && new Set(conditions).size > 1) ||
    new Set(all('platforms').map(String)).size > 1;
  return {
    cents,
    condition,
    platforms: all('platforms')[0],
    isNegotiable: all('isNegotiable')[0],
    copies: all('copies')[0],
    region: all('region')[0],
    isBoxed: all('isBoxed')[0],
    hasManual: all('hasManual')[0],
    isDoubtful: isUnclear || all('isDoubtful')[0] || undefined,
  };
}
