import { factsOf, type SaidFacts } from './lineFacts';
import { tokensIn, withoutTokens, type Token } from './lineTokens';

// What a line that names no game says of other lines: "PS4:", "Alle Preise VB", "All in good condition, €4 each".

export interface Remark extends Partial<Pick<SaidFacts, 'platforms' | 'condition' | 'isNegotiable' | 'region'>> {
  cents?: number;
  /** It starts a part of the list. */
  isHeading: boolean;
  /** It has facts and no other words, so it is no introduction to the whole list. */
  isBare: boolean;
}

type Said = Omit<Remark, 'isHeading' | 'isBare'>;

const wordPattern = (words: string, flags: string = ''): RegExp =>
  new RegExp(String.raw`(?<![\p{L}\p{N}])(?:${words})(?![\p{L}\p{N}])`, `iu${flags}`);

const GAMES =
  '(?:video)?spielen?|spiel|games?|modulen?|cart(?:ridge)?s|discs|titel|titles|sammlung|collection|lot|bundle|stuff|ones';
const ALL = 'alle[ns]?|sämtliche|jede[sn]|all|every(?:thing)?|these|preise|prices';
const EACH = 'each|je|jeweils|jedes|pro (?:spiel|stück|titel)|per (?:game|title)|a ?piece|stück(?:preis)?';
const SMALL_WORDS = 'meine|my|die|den|das|the|und|and|in|für|for|are|sind|nintendo|sony|microsoft';

/** As in "3DS (cellar)". */
const IN_BRACKETS = /\([^()]*\)\s*$/;
const HEADING_WORDS = wordPattern([GAMES, ALL, EACH, SMALL_WORDS].join('|'), 'g');
const [IS_ABOUT_ALL, IS_ABOUT_EACH] = [wordPattern(`${ALL}|${EACH}|zustand`), wordPattern(EACH)];
const NAMES_GAMES = { behind: new RegExp(`^[ -](?:${GAMES})\\b`, 'i'), before: new RegExp(`(?:${GAMES}) $`, 'i') };
const IS_ABOUT_MORE = wordPattern(String.raw`versand\p{L}*|porto|post(?:age)?|shipping|p&p|rabatt|discount|off|ab \d+`);
const IS_ABOUT_SOME = wordPattern(
  'fast|teil(?:s|weise)|meist(?:en)?|einige|manche|nicht|most(?:ly)?|some|almost|nearly|not',
);
const UNLESS_STATED = wordPattern('unless|(?:wenn|sofern|falls|soweit) nichts? ander(?:e?s|weitig)');
const EXCEPTION = wordPattern(
  '(?:unless|except|if|au(?:ß|ss)er|wenn|sofern|falls|soweit)(?:[^,]*? (?:stated|marked|noted|angegeben|vermerkt|beschrieben|steht)|[^,]*)',
  'g',
);

export function readRemark(line: string): Remark | undefined {
  const tokens = tokensIn(line);
  const isBare = !/[\p{L}\p{N}]/u.test(withoutTokens(line, tokens).replace(IN_BRACKETS, '').replace(HEADING_WORDS, ''));
  const isSubject = (token: Token): unknown => token.platforms ?? (token.condition && !IS_ABOUT_ALL.test(line));
  const isHeading = line.endsWith(':') || (isBare && tokens.some(isSubject));
  const facts = line.split(/(?<=[.!?]) /).map(sentence => factsOfSentence(sentence, isHeading));
  const said: Said = Object.assign({}, ...facts);
  return isHeading || Object.keys(said).length > 0 ? { ...said, isHeading, isBare } : undefined;
}

/** In running text, a fact counts only where the sentence says that it holds for the games. "I have a PS5 now" does not. */
function factsOfSentence(written: string, isHeading: boolean): Said {
  const sentence = written.replace(EXCEPTION, '');
  const isAboutAll =
    (isHeading || IS_ABOUT_ALL.test(sentence) || UNLESS_STATED.test(written)) && !IS_ABOUT_SOME.test(sentence);
  const isPriceOfEach = IS_ABOUT_EACH.test(sentence) && !IS_ABOUT_MORE.test(sentence);
  const tokens = tokensIn(sentence).filter(({ start, end, platforms, price, number }) => {
    if (price ?? number) return price && isPriceOfEach;
    const namesGames =
      NAMES_GAMES.behind.test(sentence.slice(end)) || NAMES_GAMES.before.test(sentence.slice(0, start));
    return isAboutAll || (platforms && namesGames);
  });
  // Each by itself, so that two platforms do not cost the condition.
  const agreed = <Name extends keyof SaidFacts>(
    name: Name,
    token: keyof (typeof tokens)[number],
  ): Partial<SaidFacts> => {
    const facts = factsOf(tokens.filter(each => each[token]));
    return facts?.[name] && !facts.isDoubtful ? { [name]: facts[name] } : {};
  };
  return Object.assign(
    {},
    agreed('cents', 'price'),
    ...(['platforms', 'condition', 'isNegotiable', 'region'] as const).map(name => agreed(name, name)),
  );
}
