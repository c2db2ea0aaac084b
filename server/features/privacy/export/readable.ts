import { toEuros } from '#src/utils/rules/core/money';

type Stored = number | string;

/** By a column's name: what turns its value into the form that the API uses. */
const FORMS: [RegExp, (value: Stored) => unknown][] = [
  [/^id$|Id$/, String],
  [/^at$|At$/, value => new Date(Number(value)).toISOString()],
  [/^(price|maxPrice|minOffer|amount|topUpAmount|deliveryCost)$/, value => toEuros(Number(value))],
  [
    /^is[A-Z]|^(inPerson|codEnabled|emailAlerts|pushDeals|pushWishes|alertsOn|awaitsDigest|positive|wasMissing)$/,
    Boolean,
  ],
];

function readableValue(name: string, value: Stored | null): unknown {
  const form = FORMS.find(([names]) => names.test(name));
  return form && value !== null ? form[1](value) : value;
}

/** A row with string ids, ISO times, euros and booleans. */
export function readable(row: object): object {
  return Object.fromEntries(Object.entries(row).map(([name, value]) => [name, readableValue(name, value)]));
}
