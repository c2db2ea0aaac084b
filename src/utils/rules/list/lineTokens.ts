import type { Condition } from '#src/utils/rules/ad/adTerms';
import type { Region } from '#src/utils/rules/ad/copyFacts';
import { platformNamed, platformsCalled } from '#src/utils/rules/game/platformNames';
import type { PlatformId } from '#src/utils/rules/game/platforms';

// The words and figures in a line that are about the copy and not its title, in English and German.

export interface LineFacts {
  platforms?: PlatformId[];
  condition?: Condition;
  /** As it was written. */
  price?: string;
  /** A number without a sign of money, which may as well belong to the title. */
  number?: string;
  isNegotiable?: true;
  copies?: number;
  region?: Region;
  hasManual?: boolean;
  isBoxed?: true;
  /** It says something that the seller must look at, such as "sold" or a price in pounds. */
  isDoubtful?: true;
}

export interface Token extends LineFacts {
  start: number;
  end: number;
}

const AMOUNT = String.raw`\d[\d.,]*\d|\d`;
const EUROS = String.raw`€ ?(?:${AMOUNT})(?:,[-–]{1,2})?|(?:${AMOUNT})(?:[.,][-–]{1,2} ?€?| ?(?:€(?! ?\d)|euros?|eur|e(?= |$)))|eur ?(?:${AMOUNT})|\d+[.,]\d\d`;
const POSTAGE = 'versand(?:kosten)?|porto|postage|shipping|p&p|p\\+p';
const SPARE_PART = '(?:batterie|battery|hülle|case)';
const STATE = String.raw`(?:e[mnrs]?)?(?: (?:erhalten|zustand|condition|cond\.?))?`;

type Rule = [pattern: string, facts: LineFacts | ((text: string) => LineFacts), isAlsoInTitles?: boolean];

const digitsOf = (text: string): string => /\d[\d.,]*\d|\d/.exec(text)?.[0] ?? '';

/** The first that fits counts. */
const RULES: Rule[] = [
  [
    String.raw`(?:np|uvp|rrp|neupreis|statt|was|paid|bezahlt):? ?(?:${EUROS}|£?\d+)|\+? ?(?:${EUROS}) (?:${POSTAGE})|(?:${POSTAGE}):? (?:${EUROS})`,
    {},
  ],
  [String.raw`(?:case|box|hülle) (?:is |ist )?(?:broken|cracked|kaputt|defekt|gebrochen)`, { condition: 'worn' }],
  [
    String.raw`[£$] ?(?:${AMOUNT})|(?:${AMOUNT}) ?(?:£|\$|quid|pounds?|p|gbp|chf|usd)|verkauft|sold|reserviert|reserved|defekt|kaputt|broken|faulty|repro|nur (?:ovp|hülle|anleitung)|(?:box|case|manual) only`,
    { isDoubtful: true },
  ],
  [
    String.raw`(?:(?:je|jeweils|für|for|à|at|preis:?|price:?) )?(?:${EUROS})|(?:je|à|preis:?|price:?|now|jetzt|ca\.?|circa|etwa|about|around|maybe|vielleicht) (?:${EUROS}|\d+)|\d+(?:-?ish|(?= ?(?:vh?b|ono|obo|each)\b))`,
    text => ({ price: digitsOf(text) }),
  ],
  ['(?:(?:haben? (?:wir|ich)|ist) )?(?:zweimal|doppelt vorhanden)|two copies', { copies: 2 }],
  ['(?:for )?a (?:fiver|tenner)', text => ({ price: /fiver/i.test(text) ? '5' : '10' })],
  [
    String.raw`\d{1,2} ?(?:[x×]|mal)(?: vorhanden)?|[x×] ?\d{1,2}|\d{1,2} (?:stück|stk\.?|copies)`,
    text => ({ copies: Number(digitsOf(text)) }),
    true,
  ],
  [
    String.raw`(?:no|keine?|nicht) (?:offers|vh?b|verhandelbar)|(?:not|non)[ -]negotiable|(?:neue|new|fresh) (?:save )?${SPARE_PART}|${SPARE_PART} (?:ist |is )?(?:neu|new)`,
    {},
  ],
  [
    String.raw`vh?b|verhandelbar|verhandlungsbasis|o\.?n\.?o\.?|obo|ovno|negotiable|(?:or |best )(?:best |near(?:est)? )?offers?|(?:open to|make(?: me)?(?: an)?) offers?|offers|preisvorschl(?:ag|äge)|gegen gebot|ovb`,
    { isNegotiable: true },
  ],
  [
    String.raw`(?:so gut )?wie neu|as good as new|(?:einwandfrei|tadellos)e[mr] zustand|(?:makellos|pristine|immaculate)${STATE}|(?:perfect|great|mint) (?:condition|cond\.?|shape)|neuwertig${STATE}|like[ _]new|as new|near mint|sehr gut${STATE}|very good${STATE}|excellent${STATE}|top(?: ?zustand| erhalten)|vgc`,
    { condition: 'like_new' },
  ],
  [
    String.raw`(?:(?:neu|new|brand new)(?: und| and)?)?[ /&,]*(?:(?:factory |still )?sealed|(?:noch )?(?:(?:original ?)?(?:eingeschwei|verschwei)(?:ß|ss)t|versiegelt|ungeöffnet|in folie))|unopened|never (?:been )?(?:opened|unwrapped)|nie geöffnet|(?:new |still )?in (?:the )?(?:seal|plastic|shrink ?wrap|wrapper|cellophane)|shrink[ -]?wrapped|new_sealed|brand new|bnib|nagelneu|(?:neu (?:und |& |in )?)originalverpackt|neu ?[&+/]? ?(?:und |in )?ovp`,
    { condition: 'new_sealed' },
  ],
  [
    String.raw`loses? module?|loose(?: cart(?:ridge)?s?| dis[ck]s?)?|nur (?:noch )?(?:(?:das|die) )?(?:module?|dis[ck]s?|cds?|spiel|cartridges?|umds?|karte|kassette)|(?:cart(?:ridge)?|dis[ck]|game|umd|card)s?[ _]only|(?:just|only) the (?:cart(?:ridge)?|dis[ck])|ohne (?:hüllen?|ovp|verpackung|schachtel|karton|box|case)|(?:no|without) (?:cases?|box(?:es)?)|unboxed`,
    { condition: 'disc_only' },
  ],
  [String.raw`(?:ohne|keine) (?:kratzer|gebrauchsspuren)|no scratches`, {}],
  [
    String.raw`(?:(?:mit|starke|leichte|deutliche)n? )*(?:gebrauchsspuren|kratzern?)|[zv]erkratzt|abgenutzt|abgegriffen|beschädigt|ramponiert|stark (?:gebraucht|bespielt)|tatty|battered|damaged|scuffed|(?:heavy|some|signs of) wear|well[ -]used|heavily used|akzeptabel|acceptable|worn|scratche[ds]|(?:fair|poor) condition`,
    { condition: 'worn' },
  ],
  [String.raw`gut(?:e[mr] zustand| erhalten)|good (?:condition|nick|shape)`, { condition: 'good' }],
  ['gut|good', { condition: 'good' }, true],
  ['mint|top', { condition: 'like_new' }, true],
  ['neu|new', { condition: 'new_sealed' }, true],
  ['lose|modul', { condition: 'disc_only' }, true],
  ['fair|poor', { condition: 'worn' }, true],
  [
    String.raw`(?:ohne|keine|no|without) (?:anleitung|handbuch|manual)|anleitung fehlt|manual missing`,
    { hasManual: false },
  ],
  [String.raw`(?:mit|inkl\.?|und|with|incl\.?|and|\+) (?:anleitung|handbuch|manual)`, { hasManual: true }],
  ['cib', { hasManual: true, isBoxed: true }],
  ['pal', { region: 'pal' }],
  ['ntsc[- ]?j|japan[- ]?import|jap|jpn?', { region: 'ntsc_j' }],
  ['ntsc[- ]?us?|us[- ](?:import|version)', { region: 'ntsc_u' }],
  [String.raw`(?:(?:mit|in|with) )?(?:ovp|hülle|schachtel|karton)|(?:with|in) (?:box|case)|boxed`, { isBoxed: true }],
  [
    String.raw`(?:all|alle|both|beide) (?:\d )?(?:discs|cds)|(?:mit|with) (?:karte|map|poster)|gebraucht|used|zustand|condition|festpreis|fp|each|pro stück|uncut`,
    {},
  ],
  ['komplett|complete', { isBoxed: true }, true],
  [String.raw`(?:für|for) \d{1,3}`, text => ({ price: digitsOf(text) }), true],
  [String.raw`\d{1,3}(?:[.,]\d)?`, number => ({ number }), true],
];

const ENDS = String.raw`(?![\p{L}\p{N}])`;
const PATTERNS = RULES.map(([pattern]) => new RegExp(`(?:${pattern})${ENDS}`, 'iuy'));
const WORD_START = /(?<![\p{L}\p{N}'’])(?<!\d[.,])(?<![\p{L}\p{N}]-)[\p{L}\p{N}€£$×+]|(?<=\d)vh?b/giu;
const LONGEST_PLATFORM_NAME = 4;
const PLATFORM_RUNS = Array.from(
  { length: LONGEST_PLATFORM_NAME },
  (_, fewer) =>
    new RegExp(String.raw`[\p{L}\p{N}]+(?:[ /|-][\p{L}\p{N}]+){${LONGEST_PLATFORM_NAME - 1 - fewer}}${ENDS}`, 'uy'),
);

function matchAt(pattern: RegExp, line: string, start: number): string | undefined {
  pattern.lastIndex = start;
  return pattern.exec(line)?.[0];
}

function platformAt(line: string, start: number): Token | undefined {
  const from = start + (matchAt(/(?:für|for|auf|on) (?:(?:die|den|das|the) )?/iy, line, start)?.length ?? 0);
  for (const run of PLATFORM_RUNS) {
    const text = matchAt(run, line, from);
    // "Sonic 3 DS" is not for the 3DS, and "Switch 25 €" not for the Switch 2.
    if (
      !text ||
      (/^\d+ /.test(text) && /[\p{L}\p{N}]/u.test(line.slice(0, from))) ||
      (/ \d$/.test(text) && matchAt(/[.,]\d|,-| ?(?:€|eur)(?! ?\d)/iy, line, from + text.length))
    )
      continue;
    // A code such as MD could be a title's word, unless it stands alone.
    const isAlone =
      /(?:^|[([|\t]) ?$/.test(line.slice(0, from)) &&
      matchAt(/ ?(?:[)\]|:\t]|$)/y, line, from + text.length) !== undefined;
    const coded = isAlone ? platformNamed(text) : undefined;
    const platforms = platformsCalled(text) ?? (coded && [coded]);
    if (platforms && coded !== 'other' && text.toLowerCase() !== 'nintendo') {
      // "Xbox" means the first Xbox if the game is on it, so that one leads.
      const named = platformNamed(text);
      return {
        start,
        end: from + text.length,
        platforms: named ? [named, ...platforms.filter(id => id !== named)] : platforms,
      };
    }
  }
}

export function tokensIn(line: string): Token[] {
  const found: (Token & { isAlsoInTitles?: boolean })[] = [];
  for (const { index: start = 0 } of line.matchAll(WORD_START)) {
    if (start < (found[found.length - 1]?.end ?? 0)) continue;
    const at = PATTERNS.findIndex(pattern => matchAt(pattern, line, start));
    const text = at < 0 ? '' : (matchAt(PATTERNS[at], line, start) ?? '');
    const platform = platformAt(line, start);
    if (platform && platform.end >= start + text.length) found.push(platform);
    else if (text) {
      const [, facts, isAlsoInTitles] = RULES[at];
      found.push({
        start,
        end: start + text.length,
        isAlsoInTitles,
        ...(typeof facts === 'function' ? facts(text) : facts),
      });
    }
  }
  // The "New" of "New Horizons" has a word behind it that is no token.
  const tokens: Token[] = [];
  for (const { isAlsoInTitles, ...token } of found.reverse()) {
    const behind = line.slice(token.end, tokens[0]?.start);
    if (
      !isAlsoInTitles ||
      !/^(?:[ :.&-]*|\s[–-]\s)[\p{L}\p{N}]/u.test(behind) ||
      (!token.number && /^\s[–-]\s/.test(behind))
    )
      tokens.unshift(token);
  }
  return tokens;
}

/** The rest of the line. */
export function withoutTokens(line: string, tokens: Token[]): string {
  return tokens.reduceRight((rest, { start, end }) => `${rest.slice(0, start)} ${rest.slice(end)}`, line);
}
