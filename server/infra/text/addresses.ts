// Every repeat is bounded, which keeps the time linear in the text.

const MAILBOX = /[\p{L}\d](?:@| @ | ?[([{] ?(?:at|ät|@) ?[)\]}] ?)\p{L}/iu;
/** A house number is followed by no unit, and is not the start of a decimal. */
const HOUSE = String.raw` ?\d{1,4}[a-z]?(?![\p{L}\d]|[.,]\d| ?(?:€|%|km|min|std|euro|tage|sterne))`;
const GERMAN_STREET = new RegExp(
  String.raw`(?:stra(?:ß|ss)e|str\.|allee|gasse|straat|(?:\p{L}{4}|[a-z]er |-)(?:weg|platz|damm|ufer|laan))${HOUSE}`,
  'iu',
);
const ENGLISH_STREET =
  /(?<![\p{L}\d])\d{1,4}[a-z]?,? (?:\p{L}{2,20} ){1,2}(?:Street|Road|Avenue|Lane|street|avenue|St\.|Rd)(?!\p{L}| Fighter| Rash)/u;
const POSTCODE_AND_TOWN = /(?<![\p{L}\d-])(?!\d\d000)\d{5} (?!Euro|Punkte|Points)\p{Lu}\p{Ll}{2}/u;

/** Whether the text holds an e-mail address, a street with its number, or a postcode with its town. */
export function hasAddress(typed: string): boolean {
  const text = typed.normalize('NFKC').replace(/\p{Cf}/gu, '');
  return [MAILBOX, GERMAN_STREET, ENGLISH_STREET, POSTCODE_AND_TOWN].some(pattern => pattern.test(text));
}
