import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { parsedAnswer, type PacedFetch } from '#server/features/catalogue/pacedFetch';
import { chunksOf } from '#server/infra/lists';
import { cleanText } from '#src/utils/rules/core/text';

/** The most opening paragraphs that one answer holds. */
const TITLES_AT_ONCE = 20;
const MAX_PARAGRAPH = 2_000;
/** One of the widths that Wikimedia keeps ready. */
const PICTURE_WIDTH = '960';

const renamings = z
  .array(z.object({ from: z.string(), to: z.string(), tofragment: z.string().optional() }))
  .default([]);
const page = z.object({
  title: z.string(),
  extract: z.string().optional(),
  thumbnail: z
    .object({ source: z.url({ protocol: /^https?$/ }) })
    .optional()
    .catch(undefined),
});
const answerShape = z.object({
  continue: z.record(z.string(), z.coerce.string()).optional(),
  query: z.object({ normalized: renamings, redirects: renamings, pages: z.array(page).default([]) }),
});

export interface Article {
  url: string;
  paragraph: string;
  pictureUrl?: string;
}

export class Wikipedia {
  constructor(
    private readonly url: string,
    private readonly send: PacedFetch,
    private readonly userAgent: string,
  ) {}

  /** By the titles that were asked for. A missing article is left out. */
  async articles(language: string, titles: string[], withPictures: boolean): Promise<Map<string, Article>> {
    const articles = new Map<string, Article>();
    for (const some of chunksOf([...new Set(titles)], TITLES_AT_ONCE)) {
      const { renamed, pages } = await this.query(language, some, withPictures);
      for (const asked of some) {
        const steps = renamed.reduce((path, step) => (step.from === path.at(-1)?.to ? [...path, step] : path), [
          { from: asked, to: asked },
        ] as typeof renamed);
        const found = pages.get(steps[steps.length - 1].to);
        // A redirect to a section leads into an article about something else, such as the series.
        if (!found || steps.some(step => step.tofragment)) continue;
        articles.set(asked, {
          url: `https://${language}.wikipedia.org/wiki/${encodeURIComponent(found.title.replaceAll(' ', '_'))}`,
          paragraph: cleanText(found.extract ?? '')
            .split('\n')[0]
            .slice(0, MAX_PARAGRAPH),
          pictureUrl: found.thumbnail && new URL(found.thumbnail.source).href,
        });
      }
    }
    return articles;
  }

  /** An answer may hold only some of each page's parts, and says how to go on. */
  private async query(language: string, titles: string[], withPictures: boolean) {
    const address = this.url.replaceAll('{lang}', language).replace(/\/*$/, '');
    const question = {
      ...{ action: 'query', format: 'json', formatversion: '2', redirects: '1', titles: titles.join('|') },
      ...{ prop: 'extracts', exintro: '1', explaintext: '1', exlimit: 'max' },
      ...(withPictures && {
        prop: 'extracts|pageimages',
        piprop: 'thumbnail',
        pithumbsize: PICTURE_WIDTH,
        pilicense: 'any',
        pilimit: 'max',
      }),
    };
    const pages = new Map<string, z.output<typeof page>>();
    let next: Record<string, string> | undefined;
    for (;;) {
      const url = `${address}${address.endsWith('.php') ? '' : '/w/api.php'}?${new URLSearchParams({ ...question, ...next })}`;
      const answer = await this.send('Wikipedia', url, { headers: { 'user-agent': this.userAgent } });
      const { query, continue: further } = parsedAnswer('Wikipedia', answer, answerShape);
      for (const { title, extract, thumbnail } of query.pages)
        pages.set(title, {
          title,
          extract: extract ?? pages.get(title)?.extract,
          thumbnail: thumbnail ?? pages.get(title)?.thumbnail,
        });
      if (!further || isDeepStrictEqual(further, next))
        return { renamed: [...query.normalized, ...query.redirects], pages };
      next = further;
    }
  }
}
