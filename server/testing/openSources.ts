import { zipSync } from 'fflate';
import { Store } from 'oxigraph';
import { startFakeService, type FakeService, type Received, type Reply } from './fakeService';
import { POSTCODES } from './fixtures';

// Stand-ins for the open sources. Wikidata's is a real SPARQL engine over sample triples in Wikidata's model.

const PREFIXES = `@prefix wd: <http://www.wikidata.org/entity/> . @prefix wdt: <http://www.wikidata.org/prop/direct/> .
@prefix p: <http://www.wikidata.org/prop/> . @prefix ps: <http://www.wikidata.org/prop/statement/> .
@prefix wikibase: <http://wikiba.se/ontology#> . @prefix schema: <http://schema.org/> .
@prefix rdfs: <http://www.w3.org/2000/01/rdf-schema#> . @prefix skos: <http://www.w3.org/2004/02/skos/core#> .
@prefix xsd: <http://www.w3.org/2001/XMLSchema#> .`;

export const dated = (year: number, rank: string = 'Normal'): string =>
  `p:P577 [ ps:P577 "${year}-03-03T00:00:00Z"^^xsd:dateTime; wikibase:rank wikibase:${rank}Rank ]`;

export const article = (item: string, language: string, title: string): string =>
  `<https://${language}.wikipedia.org/wiki/${encodeURI(title.replaceAll(' ', '_'))}> schema:about wd:${item}; schema:isPartOf <https://${language}.wikipedia.org/> .`;

interface Page {
  extract?: string;
  picture?: string;
  redirect?: { to: string; tofragment?: string };
}

export interface OpenSources extends FakeService {
  env: Record<string, string>;
  setTriples: (turtle: string) => void;
  /** By language and title, as in `en Hades`. */
  pages: Record<string, Page>;
  lists: Record<string, string>;
  /** May answer in a source's place. */
  interfere: (request: Received) => Reply | undefined | void;
}

/** So few that every larger question must be continued. */
const EXTRACTS_IN_AN_ANSWER = 3;

function wikipediaAnswer(all: Record<string, Page>, language: string, asked: URLSearchParams): Reply {
  const titles = asked.get('titles')?.split('|') ?? [];
  if (titles.length > 50) return { body: { error: { code: 'toomanyvalues' } } };
  const upper = (title: string): string => title[0].toUpperCase() + title.slice(1);
  const normalized = titles.flatMap(from => (from === upper(from) ? [] : { from, to: upper(from) }));
  const redirects = titles.map(upper).flatMap(from => {
    const redirect = asked.has('redirects') && all[`${language} ${from}`]?.redirect;
    return redirect ? { from, ...redirect } : [];
  });
  const start = Number(asked.get('excontinue') ?? 0);
  const targets = [
    ...new Set(titles.map(upper).map(title => redirects.find(step => step.from === title)?.to ?? title)),
  ];
  const pages = targets.map((title, index) => {
    const page = all[`${language} ${title}`];
    if (!page) return { ns: 0, title, missing: true };
    const hasPicture =
      page.picture && start === 0 && asked.get('prop')?.includes('pageimages') && asked.get('pilicense') === 'any';
    return {
      pageid: index + 1,
      title,
      extract: index >= start && index < start + EXTRACTS_IN_AN_ANSWER ? page.extract : undefined,
      thumbnail: hasPicture ? { source: page.picture, width: 256, height: 388 } : undefined,
    };
  });
  const next = start + EXTRACTS_IN_AN_ANSWER;
  const end =
    next < targets.length ? { continue: { excontinue: next, continue: '||pageimages' } } : { batchcomplete: true };
  return { body: { ...end, query: { normalized, redirects, pages } } };
}

export async function startOpenSources(): Promise<OpenSources> {
  let store = new Store();
  const service = await startFakeService((request): Reply => {
    const { pathname, searchParams } = new URL(request.path, 'http://localhost');
    const [, source, ...rest] = pathname.split('/').map(decodeURIComponent);
    const instead = sources.interfere(request);
    if (instead) return instead;
    if (source === 'geonames') return { body: zipSync({ 'DE.txt': new Uint8Array(Buffer.from(POSTCODES)) }) };
    if (source === 'libretro')
      return rest.join('/') in sources.lists
        ? { body: sources.lists[rest.join('/')] }
        : { status: 404, body: '404: Not Found' };
    if (!request.headers['user-agent']?.startsWith('game-classifieds/'))
      return { status: 403, body: 'Please set a user-agent' };
    if (source === 'wikipedia') return wikipediaAnswer(sources.pages, rest[0], searchParams);
    return { body: store.query(new URLSearchParams(request.body).get('query') ?? '', { results_format: 'json' }) };
  });
  const sources: OpenSources = {
    ...service,
    env: {
      WIKIDATA_URL: `${service.url}/sparql`,
      WIKIPEDIA_URL: `${service.url}/wikipedia/{lang}/w/api.php`,
      LIBRETRO_URL: `${service.url}/libretro`,
      LIBRETRO_PICTURES_URL: `${service.url}/pictures`,
      GEONAMES_URL: `${service.url}/geonames`,
    },
    setTriples(turtle) {
      store = new Store();
      store.load(`${PREFIXES}\n${turtle}`, { format: 'text/turtle' });
    },
    pages: {},
    lists: {},
    interfere: () => {},
  };
  return sources;
}
