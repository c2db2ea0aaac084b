const LEGAL_FORM = /\s(g?GmbH|mbH|KGaA|e\. ?V\.|Ltd|plc|[BN]\.V\.|S\.p\.A\.)(?!\p{L})/u;
// Elsewhere these letters are a canton or a state, as in the Swiss "Buchs AG".
const GERMAN_LEGAL_FORM = /\s(AG|KG|SE|eG|OHG)(?![\p{L}-])/u;

interface Marks {
  country: string;
  name: string;
  regionCode: string;
  accuracy: string | undefined;
}

/** Whether a row of a postcode file names a company or an office, which has a postcode to itself, and no town. */
export function isOrganisation({ country, name, regionCode, accuracy }: Marks): boolean {
  if (LEGAL_FORM.test(name)) return true;
  if (country !== 'DE') return false;
  // GeoNames' German bulk recipients have a number for their state, where towns have letters, and no accuracy.
  return GERMAN_LEGAL_FORM.test(name) || (/^\d+$/.test(regionCode) && !accuracy);
}
