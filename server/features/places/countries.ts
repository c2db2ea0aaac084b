// Prices are in euros, so a town in these countries is the likelier one.
export const EURO_COUNTRIES = 'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM'.split(' ');

// Besides its ISO code, people put a country's vehicle code before a postcode.
const VEHICLE_CODES = new Map(
  Object.entries({
    A: 'AT',
    B: 'BE',
    D: 'DE',
    E: 'ES',
    F: 'FR',
    FL: 'LI',
    H: 'HU',
    I: 'IT',
    L: 'LU',
    N: 'NO',
    P: 'PT',
    S: 'SE',
  }),
);

// Countries whose postcodes have a fixed number of digits and can start with a zero.
const POSTCODE_DIGITS = new Map(
  Object.entries({
    4: 'AU DK NO NZ PH ZA',
    5: 'DE DZ EE ES FI FR IT KR LK LT MX MY PE PR SK TR UA US',
    6: 'CO EC RO SG',
  }).flatMap(([digits, countries]) => countries.split(' ').map(country => [country, Number(digits)] as const)),
);

let englishNames: Intl.DisplayNames | undefined;

export function countryName(country: string): string | undefined {
  englishNames ??= new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  return englishNames.of(country);
}

/** Reads "D-01097", "LV-1001" or "AD100". Without the dash, the letters may as well be part of a British postcode. */
export function splitCountryPrefix(text: string): { country: string; rest: string; hasDash: boolean } | null {
  const match = /^([a-z]{1,2}) ?([-–]?) ?(\d.*)$/i.exec(text);
  if (!match) return null;
  const letters = match[1].toUpperCase();
  const country = VEHICLE_CODES.get(letters) ?? letters;
  return country.length === 2 ? { country, rest: match[3], hasDash: match[2] !== '' } : null;
}

/** Undoes what a spreadsheet does to 01067. */
export function withLeadingZeros(country: string, postcode: string): string {
  return /^\d+$/.test(postcode) ? postcode.padStart(POSTCODE_DIGITS.get(country) ?? 0, '0') : postcode;
}
