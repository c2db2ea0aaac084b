import path from 'node:path';
import { type Plugin, runnerImport } from 'vite';
import type * as textParts from '../src/utils/text/parts';

type Catalogues = Record<string, Record<string, object> & { language: { name: string } }>;

const LANGUAGES_FILE = path.join(import.meta.dirname, '../src/utils/text/languages.ts');
const PARTS_FILE = path.join(import.meta.dirname, '../src/utils/text/parts.ts');
const INDEX = 'virtual:catalogues';
/** A chunk is named after its module, and the server preloads it by that name. */
const PART = /^\0?virtual:catalogues\/text-(\w+)-(\w+)$/;

function indexOf(catalogues: Catalogues, partOf: typeof textParts.partOf): string {
  const names = Object.entries(catalogues).map(([language, groups]) => [language, groups.language.name]);
  const loaders = Object.entries(catalogues).map(([language, groups]) => {
    const parts = new Set(Object.keys(groups).flatMap(group => partOf(group) ?? []));
    return `${language}: {${[...parts].map(part => `${part}: () => import('${INDEX}/text-${language}-${part}')`)}}`;
  });
  return `export const names = ${JSON.stringify(Object.fromEntries(names))}; export const parts = {${loaders}};`;
}

/** Cuts each language's one file into the parts that a browser downloads. */
export async function catalogues(): Promise<Plugin> {
  const { partOf } = (await runnerImport<typeof textParts>(PARTS_FILE)).module;
  let reading: ReturnType<typeof runnerImport<Catalogues>> | undefined;
  return {
    name: 'catalogues',
    watchChange: () => void (reading = undefined),
    resolveId: id => (id.startsWith(INDEX) ? `\0${id}` : null),
    async load(id) {
      if (!id.startsWith(`\0${INDEX}`)) return null;
      const { module, dependencies } = await (reading ??= runnerImport<Catalogues>(LANGUAGES_FILE));
      for (const file of [LANGUAGES_FILE, ...dependencies]) this.addWatchFile(file);

      const [, language, part] = PART.exec(id) ?? [];
      if (!language) return indexOf(module, partOf);
      const groups = Object.entries(module[language]).filter(([group]) => partOf(group) === part);
      return `export default ${JSON.stringify(Object.fromEntries(groups))};`;
    },
  };
}
