// Checked on the server alone, since only it knows whether a name is new.
import { hasLink } from '#server/infra/text/contactDetails';
import { DEFAULT_SITE_NAME } from '#src/utils/rules/core/site';
import type { Phrase } from '#src/utils/text/phrase';

/** What passes for each letter: Cyrillic, Greek, small capitals, digits and signs. "I" and "l" pass for each other. */
const LOOK_ALIKES = {
  a: 'аαɑᴀ4@',
  b: 'вьβʙ8',
  c: 'сϲςᴄ',
  d: 'ԁđᴅ',
  e: 'еєεᴇ3€',
  f: 'ғꜰƒ',
  g: 'ԍɡɢ9',
  h: 'нһηʜ',
  i: 'lіӏιıłɪʟ1!|',
  k: 'кκᴋ',
  m: 'мμᴍ',
  n: 'пνɴ',
  o: 'оοσօøᴏ0',
  p: 'рρᴘ',
  r: 'гяʀ',
  s: 'ѕꜱ5$',
  t: 'тτᴛ7',
  u: 'υսᴜ',
  v: 'ѵᴠ',
  y: 'уγʏ',
};
const LETTER_FOR = new Map(
  Object.entries(LOOK_ALIKES).flatMap(([letter, alikes]) => [...alikes].map(alike => [alike, letter] as const)),
);

function skeleton(text: string): string {
  const letters = [...text.toLowerCase()].map(letter => LETTER_FOR.get(letter) ?? letter);
  return letters.join('').replace(/\P{L}/gu, '').replace(/rn/g, 'm');
}

const anyOf = (words: string): string => `(?:${words.split('|').map(skeleton).join('|')})`;
const MARKETPLACE = new RegExp(anyOf('gameclassified|gamesclassified'));
const STAFF = anyOf(
  'support|moderator|moderation|admin|administrator|administration|staff|official|helpdesk|customerservice|customercare|trustandsafety|trustsafety|modteam|securityteam|safetyteam|marketplaceteam|kundenservice|kundendienst',
);
const BESIDE = anyOf('the|gc|team|site|marketplace|customer|tech|live|chat|desk|service|account|real');
const STAFF_TITLE = new RegExp(`^${BESIDE}*(?:${STAFF}s?${BESIDE}*)+$`);

const OF_SOMETHING_ELSE = new RegExp(`^of(?!${BESIDE}*$)`);

/** By the words after a title. "Staff of Magnus" is a thing, while "Staff of the site" is a claim. */
function isPartOfName(after: string[]): boolean {
  const words = after.filter(word => /\p{L}/u.test(word));
  return skeleton(words[0] ?? '') === 'of' && OF_SOMETHING_ELSE.test(skeleton(words.join('')));
}

/** A title counts as whole words, however they are spaced, so "Sup port" is one and "Supporter" is not. */
function posesAsStaff(name: string): boolean {
  const plain = name.normalize('NFKD').replace(/[\p{M}\p{Default_Ignorable_Code_Point}]/gu, '');
  // A digit or sign can stand for a letter, as in "Adm1n", or beside a word, as in "Admin1".
  const words = plain.match(/\p{Lu}+(?!\p{Ll})|\p{Lu}?\p{Ll}+|\S/gu) ?? [];
  const isTitle = (start: number, end: number): boolean =>
    STAFF_TITLE.test(skeleton(words.slice(start, end).join(''))) && !isPartOfName(words.slice(end));
  const hasTitle = words.some((_, start) => words.some((__, last) => last >= start && isTitle(start, last + 1)));
  return MARKETPLACE.test(skeleton(plain)) || hasTitle;
}

/** Why a member cannot take this name, or null. */
export function objectionToName(name: string, siteName: string = DEFAULT_SITE_NAME): Phrase | null {
  if (hasLink(name)) return 'refusal.nameWithLink';
  return posesAsStaff(name) || skeleton(name) === skeleton(siteName) ? 'refusal.namePoses' : null;
}
