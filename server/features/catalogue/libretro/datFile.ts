import { UserError } from '#server/infra/errors';

// Reads the clrmamepro format: `game ( name "…" rom ( crc 71FA1D4D ) )`.

/** The first value under each name. Those of the inner block have names such as `rom.crc`. */
export type DatEntry = Partial<Record<string, string>>;

const TOKEN = /"((?:[^"\\\n]|\\.)*)"|[()]|[^\s()]+/g;

export function parseDat(text: string): DatEntry[] {
  const entries: DatEntry[] = [];
  const blocks: string[] = [];
  let entry: DatEntry = Object.create(null);
  let name: string | undefined;
  let hasBlocks = false;

  for (const [token, quoted] of text.matchAll(TOKEN)) {
    if (token === '(') {
      if (blocks.length === 0) entry = Object.create(null);
      blocks.push(name?.toLowerCase() ?? '');
      hasBlocks ||= blocks[0] === 'clrmamepro' || blocks[0] === 'game';
      name = undefined;
    } else if (token === ')') {
      if (blocks.pop() === 'game' && blocks.length === 0) entries.push(entry);
      name = undefined;
    } else if (name === undefined || blocks.length === 0) {
      name = token;
    } else {
      const path = blocks.length > 1 ? `${blocks[1]}.${name}` : name;
      entry[path.toLowerCase()] ??= quoted?.replace(/\\(["\\])/g, '$1') ?? token;
      name = undefined;
    }
  }
  if (!hasBlocks) throw new UserError('it is not a list in the clrmamepro format');
  if (blocks.length > 0) throw new UserError('it ends in the middle of an entry');
  return entries;
}
