import { partOf, START_PART } from '#src/utils/text/parts';

/** By key: a sentence, or its plural forms. */
type Sentences = Map<string, Record<string, string> | string>;

const PLURAL_FORM = /^(zero|one|two|few|many|other)$/;

function sentencesIn(group: object, prefix: string = ''): Sentences {
  return new Map(
    Object.entries(group).flatMap(([name, value]: [string, Record<string, string> | string]) =>
      typeof value === 'string' || Object.keys(value).every(form => PLURAL_FORM.test(form))
        ? [[prefix + name, value] as const]
        : [...sentencesIn(value, `${prefix}${name}.`)],
    ),
  );
}

/** With their formats. A sentence with plural forms has a count, whether it shows it or not. */
function parametersOf(sentence: Record<string, string> | string): string {
  const texts = typeof sentence === 'string' ? [sentence] : ['{{count}}', ...Object.values(sentence)];
  const written = texts.flatMap(text => [...text.matchAll(/\{\{(.*?)\}\}/g)].map(([, inner]) => inner));
  return [...new Set(written.map(inner => inner.replace('count, number', 'count')))].sort().join('; ');
}

function faultsOfLanguage(language: string, own: Sentences, english: Sentences): string[] {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  return [...new Set([...english.keys(), ...own.keys()])].flatMap(key => {
    const [sentence, model] = [own.get(key), english.get(key)];
    if (!model) return `${language} has ${key}, which English lacks`;
    if (!sentence) return `${language} lacks ${key}`;
    const [given, wanted] = [parametersOf(sentence), parametersOf(model)];
    if (given !== wanted) return `${key} has the parameters (${given}) in ${language}, and (${wanted}) in English`;
    const lacking = typeof sentence === 'string' ? [] : forms.filter(form => !sentence[form]);
    return lacking.map(form => `${language} lacks the plural form ${form} of ${key}`);
  });
}

/** A key is written whole, or as a template in which each expression stands for one name. */
function keyPatternsIn(source: string): RegExp[] {
  const written =
    `${source}\n${source.replace(/\$\{[^{}`]*\}/g, '*')}`.match(/(?<=['`])[a-z]\w*(\.[\w*]+)+(?=['`])/g) ?? [];
  return [...new Set(written)].map(key => new RegExp(`^${key.replaceAll('.', '\\.').replaceAll('*', '\\w+')}$`));
}

/** A browser has a screen's sentences only once it has that screen, and never the server's. */
function canWord(file: string, key: string): boolean {
  const part = partOf(key.split('.')[0]);
  if (part === START_PART || !/^(src\/|App)/.test(file)) return true;
  return part !== null && file.startsWith(`src/pages/${part.replace(/Page$/, '')}/`);
}

/** `sources` has the text of each source file by its path. */
export function findFaults(catalogues: Record<string, object>, sources: Record<string, string>): string[] {
  const english = sentencesIn(catalogues.en);
  const uses = Object.entries(sources).flatMap(([file, source]) =>
    // The app may compare a refusal's code, which needs no sentence.
    keyPatternsIn(source.replace(/code [!=]== '.*?'/g, '')).flatMap(pattern =>
      [...english.keys()].filter(key => pattern.test(key)).map(key => ({ file, key })),
    ),
  );
  // A language's name is read without its translator.
  const used = new Set(['language.name', ...uses.map(use => use.key)]);
  return [
    ...Object.entries(catalogues).flatMap(([language, own]) => faultsOfLanguage(language, sentencesIn(own), english)),
    ...[...english.keys()].filter(key => !used.has(key)).map(key => `Nothing uses ${key}`),
    ...uses.filter(use => !canWord(use.file, use.key)).map(use => `${use.file} is downloaded without ${use.key}`),
  ];
}
