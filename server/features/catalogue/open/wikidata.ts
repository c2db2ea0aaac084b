import { z } from 'zod';
import { parsedAnswer, type PacedFetch } from '#server/features/catalogue/pacedFetch';
import { groupBy } from '#server/infra/lists';
import { LANGUAGES } from '#src/utils/text/translator';
import { CANCELLED, GAME_CLASSES, PLATFORM_ITEMS } from './wikidataIds';

// The queries keep to standard SPARQL 1.1, so that any engine runs them.

const PREFIXES = Object.entries({
  wd: 'http://www.wikidata.org/entity/',
  wdt: 'http://www.wikidata.org/prop/direct/',
  p: 'http://www.wikidata.org/prop/',
  ps: 'http://www.wikidata.org/prop/statement/',
  wikibase: 'http://wikiba.se/ontology#',
  schema: 'http://schema.org/',
  rdfs: 'http://www.w3.org/2000/01/rdf-schema#',
  skos: 'http://www.w3.org/2004/02/skos/core#',
})
  .map(([name, iri]) => `PREFIX ${name}: <${iri}>`)
  .join('\n');

const term = z.object({ value: z.string(), 'xml:lang': z.string().optional() });
const results = z.object({ results: z.object({ bindings: z.array(z.record(z.string(), term)) }) });
type Binding = Partial<Record<string, z.output<typeof term>>>;

export interface Item {
  /** Such as Q17185964. */
  id: string;
  /** How many wikis have a page on it. */
  links: number;
}

export type Field = 'label' | 'alias' | 'platform' | 'date' | 'rating' | 'video' | 'article';

export interface Fact {
  field: Field;
  value: string;
  language?: string;
}

const items = (ids: string[]): string => ids.map(id => `wd:${id}`).join(' ');
const idOf = (iri: string = ''): string => iri.replace('http://www.wikidata.org/entity/', '');

export class Wikidata {
  constructor(
    private readonly url: string,
    private readonly send: PacedFetch,
    private readonly userAgent: string,
  ) {}

  /** The best known first. It asks for each console by itself, since a query may take only a minute. */
  async listGames(onConsole: (done: number, total: number) => void): Promise<Item[]> {
    const links = new Map<string, number>();
    const consoles = Object.values(PLATFORM_ITEMS);
    for (const [done, ids] of consoles.entries()) {
      const rows = await this.select(`SELECT DISTINCT ?game ?links WHERE {
        VALUES ?platform { ${items(ids)} }
        ?game wdt:P400 ?platform; wdt:P31 ?class.
        FILTER(?class IN (${GAME_CLASSES.map(id => `wd:${id}`).join()}))
        FILTER NOT EXISTS { ?game wdt:P31 wd:${CANCELLED} }
        OPTIONAL { ?game wikibase:sitelinks ?links }
      }`);
      for (const row of rows) links.set(idOf(row.game?.value), Number(row.links?.value) || 0);
      onConsole(done + 1, consoles.length);
    }
    return [...links].flatMap(([id, count]) => (/^Q\d+$/.test(id) ? { id, links: count } : [])).sort(byFame);
  }

  /** One row for each fact, so that the rows of an item add up and do not multiply. */
  async factsAbout(games: Item[]): Promise<Map<string, Fact[]>> {
    const spoken = `FILTER(LANG(?value) IN (${['mul', ...LANGUAGES].map(language => `"${language}"`).join()}))`;
    const patterns: Record<Field, string> = {
      label: `?game rdfs:label ?value ${spoken}`,
      alias: `?game skos:altLabel ?value ${spoken}`,
      platform: '?game wdt:P400 ?value',
      date: '?game p:P577 ?said. ?said ps:P577 ?value FILTER NOT EXISTS { ?said wikibase:rank wikibase:DeprecatedRank }',
      rating: '?game wdt:P908|wdt:P914 ?value',
      video: '?game wdt:P1651 ?value',
      article: `?value schema:about ?game; schema:isPartOf ?wiki
        FILTER(?wiki IN (${LANGUAGES.map(language => `<https://${language}.wikipedia.org/>`).join()}))`,
    };
    const rows = await this.select(`SELECT ?game ?field ?value WHERE {
      VALUES ?game { ${items(games.map(game => game.id))} }
      ${Object.entries(patterns)
        .map(([field, pattern]) => `{ ${pattern} BIND("${field}" AS ?field) }`)
        .join(' UNION ')}
    }`);
    const toFact = ({ field, value }: Binding): Fact => ({
      field: field?.value as Field,
      value: idOf(value?.value),
      language: value?.['xml:lang'],
    });
    return new Map([...groupBy(rows, row => idOf(row.game?.value))].map(([id, own]) => [id, own.map(toFact)]));
  }

  private async select(query: string): Promise<Binding[]> {
    const answer = await this.send('Wikidata', this.url, {
      method: 'POST',
      headers: { accept: 'application/sparql-results+json', 'user-agent': this.userAgent },
      body: new URLSearchParams({ query: `${PREFIXES}\n${query}` }),
    });
    return parsedAnswer('Wikidata', answer, results).results.bindings;
  }
}

export function byFame(one: Item, other: Item): number {
  return other.links - one.links || Number(one.id.slice(1)) - Number(other.id.slice(1));
}
