// The built web app's index.html, and what the server writes into it.
import fs from 'node:fs/promises';
import path from 'node:path';
import type { Context } from '#server/context';
import { codeOf } from '#server/infra/errors';
import { preloadAddress } from '#src/utils/rules/core/site';
import type { Language } from '#src/utils/text/catalogues';
import { START_PART } from '#src/utils/text/parts';
import { markup } from './markup';
import { framed } from './previews/firstView';
import { headTags } from './previews/headTags';
import type { Preview } from './previews/preview';

/** Vite's list of what it built. */
type Manifest = Record<string, { file: string; name?: string; isEntry?: boolean; imports?: string[] }>;

async function readManifest(root: string): Promise<Manifest> {
  try {
    return JSON.parse(await fs.readFile(path.join(root, 'manifest.json'), 'utf8'));
  } catch (error) {
    // `npm run dev` builds nothing.
    if (codeOf(error) === 'ENOENT') return {};
    throw error;
  }
}

/** The first sentences in a language, and a screen's own with its file and those that it imports. */
function scriptsOf(manifest: Manifest, language: Language, screen: string = ''): string[] {
  const parts = [START_PART, `${screen.toLowerCase()}Page`];
  const names = [`${screen}Page`, ...parts.map(part => `text-${language}-${part}`)];
  const keys = new Set(Object.keys(manifest).filter(key => names.includes(manifest[key].name ?? '')));
  for (const key of keys) for (const imported of manifest[key].imports ?? []) keys.add(imported);
  return [...keys].flatMap(key => (manifest[key].isEntry ? [] : `/${manifest[key].file}`));
}

/** The files are read each time, so that a page never names the scripts of an earlier build. */
export async function writePage(
  { t, settings }: Context,
  root: string,
  preview: Preview,
  screen?: string,
): Promise<string> {
  const [shell, manifest] = await Promise.all([fs.readFile(path.join(root, 'index.html'), 'utf8'), readManifest(root)]);
  const scripts = scriptsOf(manifest, t.language, screen).filter(script => !shell.includes(script));
  const preloads = markup`${[
    scripts.map(script => markup`<link rel="modulepreload" href="${script}" crossorigin>`),
    preview.requests?.map(route => markup`<link rel="preload" as="fetch" href="${preloadAddress(route)}" crossorigin>`),
  ]}`;
  const written: Record<string, string> = {
    '<html lang="en">': `<html lang="${t.language}">`,
    '</head>': `${preloads.source}</head>`,
    '<body>': `<body>${preview.firstView ? framed(preview.firstView, settings.siteName, screen).source : ''}`,
    '<noscript>': markup`<noscript>${t('preview.needsScripts', { site: settings.siteName })}`.source,
  };

  // One pass with a function, so that nothing in a member's text is taken for a place or a pattern.
  return shell.replace(
    /<html.*?>|<title>.*?<\/title>|<\/head>|<body>|<noscript>/g,
    place => written[place] ?? headTags(preview, settings).source,
  );
}
