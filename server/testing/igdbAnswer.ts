// Stands in for IGDB's games endpoint, as far as the sync uses its query language. It never met the real one.
import type { Reply } from './fakeService';

type Entry = Record<string, unknown> & { id: number };

const DEFAULT_LIMIT = 10;
const MAX_LIMIT = 500;
const FIELDS_OF_LINKS: Record<string, string[]> = {
  alternative_names: ['name', 'comment'],
  cover: ['image_id'],
  game_localizations: ['name', 'region'],
  release_dates: ['platform', 'status', 'date'],
  screenshots: ['image_id'],
  videos: ['video_id'],
};
const FIELDS = new Set([
  ...['id', 'name', 'summary', 'first_release_date', 'platforms', 'total_rating_count'],
  ...['game_type', 'updated_at', 'version_parent'],
  ...Object.entries(FIELDS_OF_LINKS).flatMap(([link, fields]) => fields.map(field => `${link}.${field}`)),
]);
const QUERY = /^fields ([\w.,]+); where ([^;]+); sort id asc;(?: limit (\d+);)?$/;
const CONDITION = /^(\w+) (= null|!= null|= \([\d,]+\)|(?:>|>=|<) \d+)$/;

/** The entries are written with their links expanded. Unless they say otherwise, they are main games of long ago. */
export function igdbAnswer(entries: Entry[], query: string): Reply {
  const [, fieldList, where, limit = DEFAULT_LIMIT] = QUERY.exec(query) ?? [];
  const conditions = where?.split(' & ').map(condition => CONDITION.exec(condition));
  if (!conditions?.every(condition => condition !== null) || Number(limit) > MAX_LIMIT) return refusal('Syntax Error');
  const fields = fieldList.split(',');
  if ([...fields, ...conditions.map(([, field]) => field)].some(field => !FIELDS.has(field)))
    return refusal('Invalid Field');

  const found = entries
    .map((entry): Entry => ({ game_type: 0, updated_at: 1, ...entry }))
    .filter(entry => conditions.every(([, field, test]) => passes(entry[field], test)))
    .sort((one, other) => one.id - other.id);
  return { body: found.slice(0, Number(limit)).map(entry => withOnly(entry, fields)) };
}

function refusal(title: string): Reply {
  return { status: 400, body: [{ title, status: 400 }] };
}

function passes(value: unknown, test: string): boolean {
  const [operator, operand] = test.split(' ');
  if (operand === 'null') return (value === undefined) === (operator === '=');
  // Round brackets mean any of these.
  if (operator === '=') return [value].flat().some(one => operand.slice(1, -1).split(',').includes(String(one)));
  const difference = Number(value) - Number(operand);
  return operator === '<' ? difference < 0 : operator === '>' ? difference > 0 : difference >= 0;
}

/** An answer has ids and the fields that were asked for, and nothing else. */
function withOnly(value: unknown, fields: string[]): unknown {
  if (Array.isArray(value)) return value.map(item => withOnly(item, fields));
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).flatMap(([name, inner]) => {
      const below = fields.filter(field => field.startsWith(`${name}.`)).map(field => field.slice(name.length + 1));
      return name === 'id' || fields.includes(name) || below.length > 0 ? [[name, withOnly(inner, below)]] : [];
    }),
  );
}
