// Turns Markdown into the blocks that the app draws. What has no block of its own, such as HTML, stays as text.
import GithubSlugger from 'github-slugger';
import MarkdownIt from 'markdown-it';
import { LEGAL_PAGE_IDS, QUOTE_MARGIN, type Block, type Content, type Span } from '#src/utils/rules/core/legalViews';
import type { Translator } from '#src/utils/text/translator';
type Token = MarkdownIt.Token;

const parser = new MarkdownIt({ html: false, linkify: true });
const SAFE_LINK = /^(https?:\/\/|mailto:|tel:|\/(?![/\\]))/i;
const MARKS = ['strong', 'em', 's'] as const;

/** Makes a value stand for itself inside Markdown. */
export function escapeMarkdown(text: string): string {
  return text.replace(/[!-/:-@[-`{-~]/g, '\\$&');
}

function plain(text: string): Span {
  return { text, marks: [], url: null };
}

/** Null for what the app must not or cannot open. The pages' files can link to each other. */
function targetOf(href: string): string | null {
  const page = LEGAL_PAGE_IDS.find(id => new RegExp(`^(\\./)?${id}(\\.md)?(#.*)?$`, 'i').test(href));
  if (href.startsWith('#')) return `#${GithubSlugger.slug(parser.normalizeLinkText(href))}`;
  return page ? `/${page}` : SAFE_LINK.test(href) ? href : null;
}

function attribute(token: Token, name: string): string {
  return String(token.attrGet(name) ?? '');
}

function spansOf(t: Translator, tokens: Token[]): Span[] {
  const spans: Span[] = [];
  const marks: Span['marks'] = [];
  let link: Token | null = null;
  const add = (text: string, changes?: Partial<Span>): unknown =>
    text && spans.push({ text, marks: [...marks], url: link && targetOf(attribute(link, 'href')), ...changes });
  /** A link's title, and an address that leads nowhere, would otherwise be lost. */
  const addAsides = (token: Token, href: string): void => {
    const isShown = targetOf(href) !== null;
    for (const aside of [attribute(token, 'title'), isShown ? '' : parser.normalizeLinkText(href)])
      if (aside) add(` (${aside})`);
  };

  for (const token of tokens) {
    const mark = MARKS.find(each => each === token.tag);
    if (mark && token.nesting === 1) marks.push(mark);
    else if (mark) marks.pop();
    else if (token.type === 'link_open') link = token;
    else if (token.type === 'link_close' && link) {
      const closed = link;
      link = null;
      addAsides(closed, attribute(closed, 'href'));
    } else if (token.type === 'image') {
      // A link, since a picture would make every reader's device call its host.
      const source = attribute(token, 'src');
      add(token.content || t('legal.picture'), link ? {} : { url: targetOf(source) });
      addAsides(token, source);
    } else if (token.type === 'code_inline') add(token.content, { marks: [...marks, 'code'] });
    else if (token.type === 'hardbreak') add('\n');
    else add(token.type === 'softbreak' ? ' ' : token.content);
  }
  return spans;
}

/** The parser cuts a row to its header's width, so what is left of the line joins the last cell. */
function rowOf(t: Translator, cells: Token[], line: string): Span[][] {
  let rest = line.replaceAll('\\|', '|');
  for (const { content } of cells) rest = rest.slice(rest.indexOf(content) + content.length);
  const row = cells.map(cell => spansOf(t, cell.children ?? []));
  const surplus = rest.replace(/^[\s|]+|[\s|]+$/g, '');
  if (surplus) row.at(-1)?.push(plain(` | ${surplus}`));
  return row;
}

/** A line such as `[Note]: word` defines a link, and shows nowhere unless one uses it. */
function unusedDefinitions(tokens: Token[], { references = {} }: MarkdownIt.Env): Content[] {
  const inline = tokens.flatMap(token => token.children ?? []);
  const used = new Set(inline.flatMap(token => [attribute(token, 'href'), attribute(token, 'src')]));
  return Object.entries(references)
    .filter(([, { href }]) => !used.has(href))
    .map(([label, { href, title }]) => ({
      kind: 'paragraph',
      spans: [plain(`[${label}]: ${parser.normalizeLinkText(href)} ${title}`.trim())],
    }));
}

export function parseMarkdown(t: Translator, text: string): Block[] {
  const env: MarkdownIt.Env = {};
  const tokens = parser.parse(text, env);
  const lines = text.split('\n');
  const blocks: Block[] = [];
  const anchors = new GithubSlugger();
  const nextNumbers: (number | null)[] = [];
  let margins: string[] = [];
  let rows: Span[][][] = [];
  let row = { line: '', cells: [] as Token[] };
  const add = (content: Content): void => {
    blocks.push({ margins, content });
    // Only an item's first block has its bullet.
    margins = margins.map(margin => (margin === QUOTE_MARGIN ? margin : ''));
  };

  for (const [index, token] of tokens.entries()) {
    const next = tokens[index + 1];
    switch (token.type) {
      case 'heading_open': {
        const spans = spansOf(t, next.children ?? []);
        const anchor = anchors.slug(spans.map(span => span.text).join(''));
        add({ kind: 'heading', level: Number(token.tag[1]), anchor, spans });
        break;
      }
      case 'paragraph_open':
        add({ kind: 'paragraph', spans: spansOf(t, next.children ?? []) });
        break;
      case 'fence':
      case 'code_block':
        add({ kind: 'paragraph', spans: [{ ...plain(token.content.trimEnd()), marks: ['code'] }] });
        break;
      case 'hr':
        add({ kind: 'rule' });
        break;
      case 'bullet_list_open':
      case 'ordered_list_open':
        nextNumbers.push(token.tag === 'ol' ? Number(token.attrGet('start') ?? 1) : null);
        break;
      case 'bullet_list_close':
      case 'ordered_list_close':
        nextNumbers.pop();
        break;
      case 'list_item_open': {
        const number = nextNumbers.pop() ?? null;
        nextNumbers.push(number === null ? null : number + 1);
        margins = [...margins, number === null ? '•' : `${number}.`];
        if (next.type === 'list_item_close') add({ kind: 'paragraph', spans: [] });
        break;
      }
      case 'blockquote_open':
        margins = [...margins, QUOTE_MARGIN];
        break;
      case 'list_item_close':
      case 'blockquote_close':
        margins = margins.slice(0, -1);
        break;
      case 'table_open':
        rows = [];
        add({ kind: 'table', rows });
        break;
      case 'tr_open':
        row = { line: lines[token.map?.[0] ?? -1] ?? '', cells: [] };
        break;
      case 'th_open':
      case 'td_open':
        row.cells.push(next);
        break;
      case 'tr_close':
        rows.push(rowOf(t, row.cells, row.line));
    }
  }
  unusedDefinitions(tokens, env).forEach(add);
  return blocks;
}
