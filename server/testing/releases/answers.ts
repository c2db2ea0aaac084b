import mapValues from 'lodash/mapValues';

/** What a release answered, as a pattern for today's answer: the catalogue's pictures now have addresses on this server. */
export function asOfToday(value: unknown, name: string = ''): unknown {
  if (typeof value === 'string' && /^(coverUrl|screenshotUrls)$/.test(name))
    return expect.stringMatching(/^\/games\/\d+\//);
  if (Array.isArray(value)) return value.map(each => asOfToday(each, name));
  return value && typeof value === 'object' ? mapValues(value, asOfToday) : value;
}
