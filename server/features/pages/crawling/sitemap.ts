import type { Context } from '#server/context';
import { markup } from '#server/features/pages/markup';
import { notFound } from '#server/infra/errors';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import { type Entry, type Section, type SectionName, SECTIONS } from './sections';

export const SITEMAP_PATH = '/sitemap.xml';

/** The protocol allows 50,000 addresses in a file. A file is a range of ids, so an address stays in its file. */
const IDS_PER_PART = 50_000;
const IDS_PER_STEP = 500;
/** Up to here, the sitemap is one file. */
const MOST_LISTED_DIRECTLY = 5_000;
/** Ids are 32-bit integers. */
const LAST_ID = 2 ** 31 - 1;
export const LAST_PART = Math.floor(LAST_ID / IDS_PER_PART);

const XML = '<?xml version="1.0" encoding="UTF-8"?>\n';
const NAMESPACE = 'xmlns="http://www.sitemaps.org/schemas/sitemap/0.9"';

export interface Part {
  section: SectionName;
  number: number;
}

/** The first id of each stretch that has an entry. Empty ones are skipped, however many. */
async function* stretches(
  { db, pause }: Context,
  section: Section,
  from: number,
  to: number,
  length: number,
): AsyncGenerator<number> {
  for (let start = from; start < to; start += length) {
    const first = await section.firstFrom(db, start);
    if (!first || first.id >= to) return;
    start = first.id - (first.id % length);
    yield start;
    await pause();
  }
}

async function* entriesOf(context: Context, section: Section, from: number, to: number): AsyncGenerator<Entry[]> {
  for await (const start of stretches(context, section, from, to, IDS_PER_STEP))
    yield section.between(context.db, start, Math.min(start + IDS_PER_STEP, to));
}

async function* urlSet(publicUrl: string, steps: Iterable<Entry[]> | AsyncIterable<Entry[]>): AsyncGenerator<string> {
  const url = ({ path, changedAt }: Entry): string => {
    const date = changedAt && markup`<lastmod>${new Date(changedAt).toISOString()}</lastmod>`;
    return markup`<url><loc>${publicUrl + path}</loc>${date}</url>\n`.source;
  };
  yield `${XML}<urlset ${NAMESPACE}>\n`;
  for await (const entries of steps) yield entries.map(url).join('');
  yield '</urlset>\n';
}

async function index(context: Context): Promise<string[]> {
  const lines = [];
  for (const [name, section] of Object.entries(SECTIONS)) {
    for await (const start of stretches(context, section, 0, LAST_ID, IDS_PER_PART)) {
      const address = `${context.publicUrl()}${SITEMAP_PATH}?part=${name}-${start / IDS_PER_PART}`;
      lines.push(markup`<sitemap><loc>${address}</loc></sitemap>\n`.source);
    }
  }
  return [`${XML}<sitemapindex ${NAMESPACE}>\n`, ...lines, '</sitemapindex>\n'];
}

/** The addresses themselves while they are few, and else an index of parts. */
export async function wholeSitemap(context: Context): Promise<Iterable<string> | AsyncIterable<string>> {
  const entries: Entry[] = [{ path: PAGE_PATHS.Browse }];
  for (const section of Object.values(SECTIONS)) {
    for await (const step of entriesOf(context, section, 0, LAST_ID))
      if (entries.push(...step) > MOST_LISTED_DIRECTLY) return index(context);
  }
  return urlSet(context.publicUrl(), [entries]);
}

/** Written step by step as it is sent. The protocol has no empty file, so a part that has emptied is missing. */
export async function sitemapPart(context: Context, part: Part): Promise<AsyncIterable<string>> {
  const section = SECTIONS[part.section];
  const from = part.number * IDS_PER_PART;
  const to = Math.min(from + IDS_PER_PART, LAST_ID);
  const first = await section.firstFrom(context.db, from);
  if (!first || first.id >= to) throw notFound('sitemap');
  return urlSet(context.publicUrl(), entriesOf(context, section, from, to));
}
